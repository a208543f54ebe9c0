import { useTranslation } from 'react-i18next';

import {
  Button,
  Footer,
  FooterSkeleton,
  QueryView,
  Screen,
  ScrollBody,
  StackHeader,
  useAnnouncement,
} from '../../../components';
import { ComplaintLinks } from '../../../components/complaints/ComplaintLinks';
import { CloseNotice } from '../../../components/orders/CloseNotice';
import { OrderStatusBadge } from '../../../components/orders/OrderStatusBadge';
import { useOrderText } from '../../../components/orders/useOrderText';
import type { ScreenProps } from '../../../navigation/types';
import { useOperatorOrderDetails } from '../../../queries/operatorOrders';
import { useOrder } from '../../../queries/orders';
import { invalidateTags } from '../../../queries/queryClient';
import { OperatorOrderSkeleton, OrderActionsSkeleton } from './OperatorOrderSkeleton';
import { OrderActions } from './OrderActions';
import { OrderEvidence } from './OrderEvidence';
import { OrderOverview } from './OrderOverview';
import { OrderParties } from './OrderParties';
import { OverdueNotice } from './OverdueNotice';
import { ReviewSection } from './ReviewSection';

export function OperatorOrderScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { formatStatus } = useOrderText();
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const detailsQuery = useOperatorOrderDetails(orderId);
  useAnnouncement(orderQuery.data && `${orderQuery.data.code}. ${formatStatus(orderQuery.data)}`);
  const header = (
    <StackHeader
      title={orderQuery.data?.code ?? t('operator.order.title')}
      trailing={orderQuery.data && <OrderStatusBadge order={orderQuery.data} isOnHeader />}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={orderQuery} skeleton={<OperatorOrderSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {(order) => (
          <>
            <ScrollBody onRefresh={() => invalidateTags('orders')}>
              <OverdueNotice order={order} />
              <CloseNotice order={order} />
              <OrderOverview order={order} />
              <OrderParties order={order} partnerPhone={detailsQuery.data?.partnerPhone} />
              <QueryView query={detailsQuery} skeleton={<OrderActionsSkeleton />} isInline>
                {({ remainingRefund, cases, review }) => (
                  <>
                    <OrderActions order={order} remainingRefund={remainingRefund} />
                    <ComplaintLinks
                      title={t('operator.evidence.cases')}
                      complaints={cases}
                      onOpen={(caseId) => navigation.push('Case', { caseId })}
                    />
                    {review && <ReviewSection order={order} review={review} />}
                  </>
                )}
              </QueryView>
              <OrderEvidence order={order} />
            </ScrollBody>
            {order.allowedActions.includes('assign_courier') && (
              <Footer>
                <Button
                  variant={order.courier && !order.overdueReason ? 'outline' : 'accent'}
                  icon="bicycle-outline"
                  label={t(order.courier ? 'operator.order.reassign' : 'operator.order.assign')}
                  onPress={() => navigation.navigate('AssignCourier', { orderId })}
                  requiresConnection
                />
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
