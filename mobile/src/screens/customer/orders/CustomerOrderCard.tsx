import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Text } from '../../../components';
import { OrderCard } from '../../../components/orders/OrderCard';
import { PhaseProgress } from '../../../components/orders/PhaseProgress';
import { ACTIVE_STATUSES } from '../../../queries/orders';
import type { OrderSummary } from '../../../services/api/generated';
import { useActionLayout } from './actionLayout';
import { useNavigationActions } from './useNavigationActions';
import { useOrderPhase } from './useOrderPhase';

export function CustomerOrderCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useNavigationActions(order);
  const { phase, message } = useOrderPhase(order);
  const { primary } = useActionLayout(order);
  const openOrder = () => navigation.navigate('OrderDetail', { orderId: order.id });

  function renderButtons(): ReactNode {
    switch (primary) {
      case 'approve':
        return <Button size="small" label={t('orders.actions.reviewPrice')} onPress={openOrder} />;
      case 'pay':
      case 'continuePayment':
        return <Button size="small" {...actions[primary]} />;
      case 'chooseAnother':
        return <Button size="small" variant="outline" {...actions.chooseAnother} />;
      case 'rate':
      case 'confirm':
      case 'reorder':
        return (
          <ButtonRow>
            {primary === 'rate' && (
              <Button size="small" variant="outline" {...actions.rate} label={t('orders.list.rate')} />
            )}
            <Button size="small" variant="outline" {...actions.reorder} />
          </ButtonRow>
        );
      default:
        return null;
    }
  }

  return (
    <OrderCard order={order} title={order.partner.name} onPress={openOrder} footer={renderButtons()}>
      {ACTIVE_STATUSES.includes(order.status) && (
        <>
          <PhaseProgress phase={phase} />
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </>
      )}
    </OrderCard>
  );
}
