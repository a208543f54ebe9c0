import { Button, ButtonRow, Footer } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { useActionLayout, type CustomerAction } from './actionLayout';
import { DeliveryCode } from './DeliveryCode';
import type { CustomerActions } from './useCustomerActions';

const SECONDARY_VARIANTS: Partial<Record<CustomerAction, 'primary' | 'danger'>> = { chat: 'primary', cancel: 'danger' };

export function OrderFooter({ order, actions }: { order: OrderSummary; actions: CustomerActions }) {
  const { primary, secondary } = useActionLayout(order);
  const deliveryCode = order.status === 'out_for_delivery' ? order.deliveryCode : null;
  if (!deliveryCode && !primary && secondary.length === 0) return null;

  return (
    <Footer>
      {deliveryCode ? <DeliveryCode code={deliveryCode} /> : null}
      {primary && <Button {...actions[primary]} />}
      {secondary.length > 0 && (
        <ButtonRow>
          {secondary.map((action) => (
            <Button
              key={action}
              {...actions[action]}
              icon={action === 'chat' ? actions.chat.icon : undefined}
              variant={SECONDARY_VARIANTS[action] ?? 'outline'}
              size={primary ? 'small' : 'regular'}
            />
          ))}
        </ButtonRow>
      )}
    </Footer>
  );
}
