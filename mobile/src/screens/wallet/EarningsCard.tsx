import { useTranslation } from 'react-i18next';

import { AnimatedAmount, BarChart, Card, Column, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import type { EarningsPeriod, EarningsResponse } from '../../services/api/generated';

const DATE_TEMPLATES: Record<EarningsPeriod, { axis: string; spoken: string }> = {
  week: { axis: 'ddd', spoken: 'dddd' },
  month: { axis: 'D MMM', spoken: 'D MMMM' },
  year: { axis: 'MMM', spoken: 'MMMM' },
};

export function EarningsCard({ earnings }: { earnings: EarningsResponse }) {
  const { t } = useTranslation();
  const { formatCalendarDate, formatCalendarRange, formatRupiah } = useFormat();
  const { period, startDate, endDate, buckets } = earnings;
  // These are calendar dates in the region, so unlike timestamps they take no UTC offset.
  const range = formatCalendarRange(startDate, endDate);
  const bars = buckets.map((bucket) => ({
    label: formatCalendarDate(bucket.startDate, DATE_TEMPLATES[period].axis),
    value: bucket.amount,
    accessibilityLabel: `${formatCalendarDate(bucket.startDate, DATE_TEMPLATES[period].spoken)}: ${formatRupiah(bucket.amount)}`,
  }));
  const currentIndex = buckets.findLastIndex((bucket) => bucket.startDate <= endDate);

  return (
    <Card>
      <Column>
        <Text color="textMuted">{t('wallet.earnings.summary', { range, count: earnings.orderCount })}</Text>
        <AnimatedAmount amount={earnings.total} variant="display" />
      </Column>
      <BarChart key={period} label={t('wallet.earnings.chart')} bars={bars} highlightedIndex={currentIndex} />
    </Card>
  );
}
