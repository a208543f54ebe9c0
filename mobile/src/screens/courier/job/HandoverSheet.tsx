import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, Text, triggerHaptic } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { useCollectFromPartner, useDeliverToPartner } from '../../../queries/jobs';
import { joinDetails } from '../../../utils/joinDetails';
import type { JobSheetProps } from './sheetProps';

/** Confirms the bag's code at the shop's counter, because a handover cannot be undone. */
export function HandoverSheet({ order, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const { formatLoad } = useOrderText();
  const mutations = { dropOff: useDeliverToPartner(order.id), collect: useCollectFromPartner(order.id) };
  const direction = order.leg === 'pickup' ? 'dropOff' : 'collect';
  const { mutate, isPending, error } = mutations[direction];

  function handleSuccess(): void {
    triggerHaptic('success');
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      title={t(`courier.handover.${direction}Title`, { shop: order.partner.name })}
      message={t(`courier.handover.${direction}Message`)}
      confirmLabel={t(`courier.handover.${direction}Confirm`)}
      onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
      isPending={isPending}
      error={error}
    >
      <Card variant="muted" gap="xs">
        <Text variant="display" align="center">
          {order.code}
        </Text>
        <Text color="textMuted" align="center">
          {joinDetails(order.customer.name, formatLoad(order))}
        </Text>
      </Card>
    </ConfirmSheet>
  );
}
