import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AnimatedAmount, Card, Column, Icon, Row, Text } from '../../../components';
import { durations, radii, type ColorName } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';
import type { PaymentSplit } from './usePaymentSplit';

const BAR_HEIGHT = 10;

function BarSegment({ percent, color }: { percent: number; color: ColorName }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({ flexGrow: withTiming(percent, { duration: durations.normal }) }));
  return <Animated.View style={[styles.segment, { backgroundColor: colors[color] }, animatedStyle]} />;
}

function LegendItem({ label, amount, color }: { label: string; amount: number; color: ColorName }) {
  const { formatRupiah } = useFormat();
  return (
    <Row gap="xs">
      <Icon name="ellipse" size={10} color={color} />
      <Text>
        {label} <Text variant="bodyStrong">{formatRupiah(amount)}</Text>
      </Text>
    </Row>
  );
}

export function SplitCard({ split: { total, walletAmount, externalAmount } }: { split: PaymentSplit }) {
  const { t } = useTranslation();
  return (
    <Card padding="lg">
      <Column align="center">
        <Text color="textMuted">{t('common.total')}</Text>
        <AnimatedAmount amount={total} variant="display" />
      </Column>
      <Row gap="xs" aria-hidden>
        {walletAmount > 0 && <BarSegment percent={(100 * walletAmount) / total} color="link" />}
        {externalAmount > 0 && <BarSegment percent={(100 * externalAmount) / total} color="accent" />}
      </Row>
      <Row justify="space-between" isWrapping>
        <LegendItem label={t('wallet.balance')} amount={walletAmount} color="link" />
        <LegendItem label={t('wallet.payment.toPay')} amount={externalAmount} color="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.full },
});
