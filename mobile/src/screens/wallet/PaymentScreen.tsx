import { useTranslation } from 'react-i18next';

import { QueryView, Screen, StackHeader, SummarySkeleton } from '../../components';
import { useOrderText } from '../../components/orders/useOrderText';
import type { ScreenProps } from '../../navigation/types';
import { useOrder } from '../../queries/orders';
import { useWallet } from '../../queries/wallet';
import { joinDetails } from '../../utils/joinDetails';
import { PaymentFlow } from './payment/PaymentFlow';

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const { formatOrderQuantity } = useOrderText();
  const orderQuery = useOrder(route.params.orderId);
  const walletQuery = useWallet();
  const subtitle = orderQuery.data && joinDetails(orderQuery.data.code, formatOrderQuantity(orderQuery.data));

  return (
    <Screen header={<StackHeader title={t('wallet.payment.title')} subtitle={subtitle} />}>
      <QueryView query={orderQuery} skeleton={<SummarySkeleton />}>
        {(order) => (
          <QueryView query={walletQuery} skeleton={<SummarySkeleton />}>
            {({ balance }) => <PaymentFlow order={order} balance={balance} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
