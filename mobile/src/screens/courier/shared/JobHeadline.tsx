import { useTranslation } from 'react-i18next';

import { Badge, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { Leg } from '../../../services/api/generated';

export function JobHeadline({ leg, slotStart, pay }: { leg: Leg; slotStart: string; pay: number }) {
  const { t } = useTranslation();
  const { formatRupiah, formatSlot } = useFormat();
  const isPickup = leg === 'pickup';

  return (
    <Row align="flex-start">
      <Row flex={1} isWrapping>
        <Badge label={t(`courier.legs.${leg}`)} tone={isPickup ? 'warning' : 'success'} />
        <Text variant="bodyStrong">{isPickup ? formatSlot(slotStart) : t('courier.readyNow')}</Text>
      </Row>
      <Text variant="heading">{formatRupiah(pay)}</Text>
    </Row>
  );
}
