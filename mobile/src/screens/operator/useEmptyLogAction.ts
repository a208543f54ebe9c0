import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components';

/** Returns the next step from an empty log: `clearFilter` while `isFiltered`, and otherwise the queue. */
export function useEmptyLogAction(isFiltered: boolean, clearFilter: () => void): ButtonAction {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  if (isFiltered) return { label: t('common.seeAll'), onPress: clearFilter };
  return { label: t('operator.queue.open'), onPress: () => dispatch(StackActions.popTo('Tabs', { screen: 'Queue' })) };
}
