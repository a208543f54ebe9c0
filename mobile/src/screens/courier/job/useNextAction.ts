import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { triggerHaptic, type ButtonAction } from '../../../components';
import { useRecordArrival } from '../../../queries/jobs';
import type { OrderAction, OrderSummary } from '../../../services/api/generated';

type NextAction = {
  /** Undefined while the next step is the customer's. */
  primary?: ButtonAction & { isPending?: boolean };
  secondary?: ButtonAction;
};

export function useNextAction(order: OrderSummary, openHandoverSheet: () => void): NextAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const arrival = useRecordArrival(order.id);

  const isAllowed = (action: OrderAction) => order.allowedActions.includes(action);
  const openWeighing = () => navigation.navigate('Weigh', { orderId: order.id });
  const openDelivery = () => navigation.navigate('Deliver', { orderId: order.id });
  const recordArrival = () => arrival.mutate(undefined, { onSuccess: () => triggerHaptic('success') });

  if (isAllowed('arrive')) {
    return {
      primary: {
        label: t('courier.actions.arrive'),
        icon: 'location',
        onPress: recordArrival,
        isPending: arrival.isPending,
      },
      secondary: isAllowed('weigh')
        ? { label: t(`courier.measuring.${order.unit}.skip`), onPress: openWeighing }
        : { label: t('courier.actions.deliverNow'), onPress: openDelivery },
    };
  }
  if (isAllowed('deliver_to_customer')) {
    return { primary: { label: t('courier.actions.deliver'), icon: 'keypad', onPress: openDelivery } };
  }
  if (isAllowed('collect_from_partner')) {
    return { primary: { label: t('courier.actions.collect'), icon: 'bag-check', onPress: openHandoverSheet } };
  }
  if (isAllowed('deliver_to_partner')) {
    return { primary: { label: t('courier.actions.dropOff'), icon: 'storefront', onPress: openHandoverSheet } };
  }
  if (!isAllowed('weigh')) return {};
  const icon = order.unit === 'kg' ? 'scale-outline' : 'shirt';
  if (!order.weighedAt) {
    return { primary: { label: t(`courier.measuring.${order.unit}.action`), icon, onPress: openWeighing } };
  }

  const reweigh = { label: t(`courier.measuring.${order.unit}.repeat`), onPress: openWeighing };
  return order.priceApproval === 'reweigh_requested' ? { primary: { ...reweigh, icon } } : { secondary: reweigh };
}
