import { useTranslation } from 'react-i18next';

import { showSuccessToast, triggerHaptic, type ButtonAction } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUnreadMessageCounter } from '../../../queries/chat';
import { useApprovePrice, useCompleteOrder, useRequestReweigh } from '../../../queries/orderActions';
import type { OrderSummary } from '../../../services/api/generated';
import type { CustomerAction } from './actionLayout';
import { useNavigationActions } from './useNavigationActions';

type ActionProps = ButtonAction & { isPending?: boolean; isDisabled?: boolean; requiresConnection?: boolean };

export type CustomerActions = Record<CustomerAction, ActionProps>;

export function useCustomerActions(order: OrderSummary, openCancelSheet: () => void): CustomerActions {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const isOnline = useIsOnline();
  const navigationActions = useNavigationActions(order);
  const countUnread = useUnreadMessageCounter();
  const unreadCount = countUnread(order.id);
  const approval = useApprovePrice(order.id);
  const reweighRequest = useRequestReweigh(order.id);
  const completion = useCompleteOrder(order.id);

  return {
    ...navigationActions,
    chat: {
      ...navigationActions.chat,
      label: unreadCount > 0 ? t('orders.actions.chatWithUnread', { unreadCount }) : navigationActions.chat.label,
    },
    approve: {
      label: t('orders.actions.approve', { total: formatRupiah(order.total) }),
      onPress: () => approval.mutate(order.total, { onSuccess: () => triggerHaptic('success') }),
      isPending: approval.isPending,
      requiresConnection: true,
    },
    reweigh: {
      label: t(order.unit === 'kg' ? 'orders.actions.reweigh' : 'orders.actions.recount'),
      onPress: () => reweighRequest.mutate(undefined, { onSuccess: () => triggerHaptic('success') }),
      isPending: reweighRequest.isPending,
      // The approve button above it already displays the reason.
      isDisabled: !isOnline,
    },
    confirm: {
      label: t('orders.actions.confirm'),
      onPress: () => completion.mutate(undefined, { onSuccess: () => showSuccessToast(t('orders.actions.confirmed')) }),
      isPending: completion.isPending,
      requiresConnection: true,
    },
    cancel: { label: t('orders.actions.cancel'), onPress: openCancelSheet },
  };
}
