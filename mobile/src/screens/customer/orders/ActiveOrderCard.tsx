import { useNavigation } from '@react-navigation/native';

import { Card, Column, Row, Text } from '../../../components';
import { PhaseIllustration } from '../../../components/orders/PhaseIllustration';
import { PhaseProgress } from '../../../components/orders/PhaseProgress';
import { ACTION_PHASES } from '../../../components/orders/phases';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { useOrderPhase } from './useOrderPhase';

export function ActiveOrderCard({ order }: { order: OrderSummary }) {
  const navigation = useNavigation();
  const { phase, title, message } = useOrderPhase(order);
  const isActionRequired = ACTION_PHASES.includes(phase);
  return (
    <Card
      variant={isActionRequired ? 'highlighted' : 'primary'}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row>
        <Column flex={1} gap="sm">
          <Column>
            <Text variant="strong" color={isActionRequired ? 'text' : 'onPrimary'}>
              {title}
            </Text>
            <Text variant="caption" color={isActionRequired ? 'warning' : 'onPrimaryMuted'} numberOfLines={3}>
              {joinDetails(order.code, message)}
            </Text>
          </Column>
          <PhaseProgress phase={phase} isOnHeader={!isActionRequired} />
        </Column>
        <PhaseIllustration phase={phase} width={88} />
      </Row>
    </Card>
  );
}
