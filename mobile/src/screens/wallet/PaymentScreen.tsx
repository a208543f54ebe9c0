import { useTranslation } from 'react-i18next';

import { FooterSkeleton, QueryView, Screen, StackHeader } from '../../components';
import { useOrderText } from '../../components/orders/useOrderText';
import type { ScreenProps } from '../../navigation/types';
import { useOrder } from '../../queries/orders';
import { useWallet } from '../../queries/wallet';
import { joinDetails } from '../../utils/joinDetails';
import { PaymentFlow } from './payment/PaymentFlow';
import { PaymentSkeleton } from './payment/PaymentSkeleton';

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const { formatOrderQuantity } = useOrderText();
  const orderQuery = useOrder(route.params.orderId);
  const walletQuery = useWallet();
  const subtitle = orderQuery.data && joinDetails(orderQuery.data.code, formatOrderQuantity(orderQuery.data));
  const skeletonProps = { skeleton: <PaymentSkeleton />, footerSkeleton: <FooterSkeleton hasTotal /> };

  return (
    <Screen header={<StackHeader title={t('wallet.payment.title')} subtitle={subtitle} />}>
      <QueryView query={orderQuery} {...skeletonProps}>
        {(order) => (
          <QueryView query={walletQuery} {...skeletonProps}>
            {({ balance }) => <PaymentFlow order={order} balance={balance} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
