import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { KeyValueRow } from '../display/KeyValueRow';
import { Divider } from '../primitives/Divider';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { useOrderText } from './useOrderText';
import { usePriceHints, type Price, type Weights } from './usePriceHints';

type PriceBreakdownProps = Weights & {
  price: Price;
  totalLabel?: string;
  totalVariant?: 'heading' | 'title';
  /** Displayed struck through, before the total. */
  previousTotal?: number;
};

export function PriceBreakdown({
  price,
  totalLabel,
  totalVariant = 'heading',
  previousTotal,
  estimatedKg,
  measuredKg,
}: PriceBreakdownProps) {
  const { t } = useTranslation();
  const { formatRupiah, formatDistance } = useFormat();
  const { formatSubtotalCalculation } = useOrderText();
  const hints = usePriceHints(price, { estimatedKg, measuredKg });

  return (
    <Column gap="sm">
      <KeyValueRow
        label={formatSubtotalCalculation(price, measuredKg)}
        hint={hints.subtotal}
        value={formatRupiah(price.subtotal)}
      />
      <KeyValueRow
        label={t('orders.price.delivery', { distance: formatDistance(price.distanceKm) })}
        hint={hints.delivery}
        value={formatRupiah(price.deliveryFee)}
      />
      <KeyValueRow
        label={t('orders.price.insurance')}
        hint={hints.insurance}
        value={price.insured ? formatRupiah(price.insuranceFee) : t('orders.price.notInsured')}
      />
      <Divider />
      <KeyValueRow
        isTotal
        label={totalLabel ?? t('common.total')}
        value={
          <Row align="baseline" justify="flex-end" isWrapping style={styles.totals}>
            {previousTotal !== undefined && (
              <Text
                color="textMuted"
                aria-label={t('orders.price.previousTotal', { amount: formatRupiah(previousTotal) })}
                style={styles.previousTotal}
              >
                {formatRupiah(previousTotal)}
              </Text>
            )}
            <Text variant={totalVariant}>{formatRupiah(price.total)}</Text>
          </Row>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { maxWidth: '100%' },
  previousTotal: { textDecorationLine: 'line-through' },
});
