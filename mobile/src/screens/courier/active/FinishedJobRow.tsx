import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, ServiceTile } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { getJobOutcome, isPaidOutcome } from '../shared/jobPhase';

export function FinishedJobRow({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outcome = getJobOutcome(order);

  return (
    <ListRow
      leading={<ServiceTile kind={order.serviceKind} />}
      title={order.partner.name}
      titleLines={2}
      subtitle={joinDetails(order.code, order.address.district)}
      trailing={
        <Badge label={t(`courier.outcomes.${outcome}.label`)} tone={isPaidOutcome(outcome) ? 'success' : 'muted'} />
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
