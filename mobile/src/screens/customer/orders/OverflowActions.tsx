import { Card, ListRow } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { useActionLayout } from './actionLayout';
import type { CustomerActions } from './useCustomerActions';

export function OverflowActions({ order, actions }: { order: OrderSummary; actions: CustomerActions }) {
  const { overflow } = useActionLayout(order);
  if (overflow.length === 0) return null;
  return (
    <Card isDivided>
      {overflow.map((action) => {
        const { label, icon, onPress } = actions[action];
        return <ListRow key={action} title={label} icon={icon} onPress={onPress} />;
      })}
    </Card>
  );
}
