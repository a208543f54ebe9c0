import { useTranslation } from 'react-i18next';

import { BarChart, Card, Column, Footnote, KeyValueRow, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { SummaryResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

const DAYS_PER_WEEK = 7;

type DailyChartCardProps = {
  title: string;
  summary: SummaryResponse;
  metric: 'revenue' | 'orderCount';
  formatValue: (value: number) => string;
  hint?: string;
};

export function DailyChartCard({ title, summary, metric, formatValue, hint }: DailyChartCardProps) {
  const { t } = useTranslation();
  const { formatCalendarDate, formatCalendarRange } = useFormat();
  const { startDate, endDate, days } = summary;
  // These are calendar dates in the region, so unlike timestamps they take no UTC offset.
  const bars = days.map((day) => ({
    label: formatCalendarDate(day.bookingDate, days.length > DAYS_PER_WEEK ? 'D MMM' : 'ddd'),
    value: day[metric],
    accessibilityLabel: `${formatCalendarDate(day.bookingDate, 'D MMMM')}: ${formatValue(day[metric])}`,
  }));
  const bestDay = days.reduce((best, day) => (day[metric] > best[metric] ? day : best));

  return (
    <Card>
      <Column>
        <Text color="textMuted">{joinDetails(title, formatCalendarRange(startDate, endDate))}</Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatValue(summary[metric])}
        </Text>
      </Column>
      <BarChart label={title} bars={bars} />
      {bestDay[metric] > 0 && (
        <KeyValueRow
          label={t('operator.reports.bestDay', { date: formatCalendarDate(bestDay.bookingDate, 'D MMM') })}
          value={formatValue(bestDay[metric])}
        />
      )}
      {hint ? <Footnote icon="information-circle-outline" message={hint} /> : null}
    </Card>
  );
}
