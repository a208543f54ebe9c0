import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge, Column, Row, Text } from '../../../components';
import { useFontScale } from '../../../components/primitives/FontScaleLimit';
import { useFormat } from '../../../hooks/useFormat';
import type { Leg } from '../../../services/api/generated';

/** In a narrower window, at a font scale of 1, the time moves below the badge and the pay. */
const MIN_SINGLE_LINE_WIDTHS: Record<Leg, number> = { pickup: 380, return: 300 };

type JobHeadlineProps = { leg: Leg; slotStart: string; pay: number; hasBag?: boolean };

export function JobHeadline({ leg, slotStart, pay, hasBag = false }: JobHeadlineProps) {
  const { t } = useTranslation();
  const { formatRupiah, formatSlot } = useFormat();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isSingleLine = width >= MIN_SINGLE_LINE_WIDTHS[leg] * fontScale;
  const isPickup = leg === 'pickup';
  const collectionTime = isPickup ? formatSlot(slotStart) : t('courier.readyNow');
  const time = (
    <Text variant="bodyStrong" numberOfLines={isSingleLine ? 1 : undefined} adjustsFontSizeToFit={isSingleLine}>
      {hasBag ? t('courier.bagCollected') : collectionTime}
    </Text>
  );

  return (
    <Column gap="xs">
      <Row>
        <Row flex={1}>
          <Badge label={t(`courier.legs.${leg}`)} tone={isPickup ? 'warning' : 'success'} />
          {isSingleLine && time}
        </Row>
        <Text variant="heading">{formatRupiah(pay)}</Text>
      </Row>
      {!isSingleLine && time}
    </Column>
  );
}
