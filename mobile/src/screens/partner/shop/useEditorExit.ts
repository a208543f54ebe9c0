import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';

/** The two ways out of an editor: `guard` confirms discarding changes, and `leaveAfterSave` skips it. */
export function useEditorExit(isDirty: boolean, onStepBack?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guard = useDiscardGuard(isDirty, onStepBack);

  function leaveAfterSave(): void {
    showSuccessToast(t('partner.shop.saved'));
    guard.allowLeave();
    navigation.goBack();
  }

  return { guard, leaveAfterSave };
}
