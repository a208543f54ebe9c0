import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, StackHeader } from '../../components';
import { OrderCard } from '../../components/orders/OrderCard';
import { OrderCardsSkeleton } from '../../components/orders/OrderCardsSkeleton';
import type { ScreenProps } from '../../navigation/types';
import { useOrders } from '../../queries/orders';
import { useCurrentUser } from '../../queries/session';

/** The orders of a suspended user, who has no tabs. */
export function AccountOrdersScreen({ navigation }: ScreenProps<'AccountOrders'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <Screen header={<StackHeader title={t('account.suspension.orders')} />}>
      <PagedList
        query={useOrders()}
        renderItem={(order) => (
          <OrderCard
            order={order}
            title={role === 'partner' ? order.customer.name : order.partner.name}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
        )}
        skeleton={<OrderCardsSkeleton />}
        empty={
          <EmptyState
            illustration="orders"
            title={t('account.suspension.noOrdersTitle')}
            message={t('account.suspension.noOrdersMessage')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
