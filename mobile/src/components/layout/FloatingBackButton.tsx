import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { IconButton } from '../buttons/IconButton';

/** Overlays a map or a photo, at the position of the back button of `StackHeader`. */
export function FloatingBackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      variant="floating"
      icon="arrow-back"
      label={t('common.back')}
      onPress={navigation.goBack}
      style={{ position: 'absolute', top: insets.top + spacing.md, left: spacing.gutter, zIndex: 1 }}
    />
  );
}
