import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import type { CustomerAction } from './actionLayout';

/** Returns the button props of the customer actions that open another screen. */
export function useNavigationActions({ id: orderId, partnerId, serviceKind, total }: OrderSummary) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const navigation = useNavigation();
  const openPayment = () => navigation.navigate('Payment', { orderId });

  return {
    pay: { label: t('orders.actions.pay', { total: formatRupiah(total) }), onPress: openPayment },
    continuePayment: { label: t('orders.actions.continuePayment'), onPress: openPayment },
    rate: {
      label: t('orders.actions.rate'),
      icon: 'star-outline',
      onPress: () => navigation.navigate('RateOrder', { orderId }),
    },
    chooseAnother: {
      label: t('orders.actions.chooseAnother'),
      onPress: () => navigation.navigate('ComparePartners', { serviceKind, sourceOrderId: orderId }),
    },
    reorder: {
      label: t('orders.actions.reorder'),
      icon: 'repeat',
      onPress: () => navigation.navigate('NewOrder', { partnerId, sourceOrderId: orderId }),
    },
    receipt: {
      label: t('orders.actions.receipt'),
      icon: 'receipt-outline',
      onPress: () => navigation.navigate('Receipt', { orderId }),
    },
    chat: {
      label: t('orders.actions.chat'),
      icon: 'chatbubble-outline',
      onPress: () => navigation.navigate('ChatThreads', { orderId }),
    },
    complain: {
      label: t('orders.actions.complain'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('NewComplaint', { orderId }),
    },
  } satisfies Partial<Record<CustomerAction, ButtonAction>>;
}
