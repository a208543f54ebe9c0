import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, ListRow, Text } from '../../../components';
import { DateTimePicker } from '../../../components/forms/DateTimePicker';
import { useFormat } from '../../../hooks/useFormat';
import { useExportTransactions } from '../../../queries/reports';

const BOUNDS = ['startDate', 'endDate'] as const;

type Bound = (typeof BOUNDS)[number];
type DateRange = Record<Bound, string>;

/** The range follows `defaultRange` until the operator picks a date. */
export function ExportCard({ defaultRange }: { defaultRange: DateRange }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const [pickedDates, setPickedDates] = useState<Partial<DateRange>>({});
  const [editedBound, setEditedBound] = useState<Bound | null>(null);
  const csvExport = useExportTransactions();
  const range = { startDate: defaultRange.startDate, endDate: defaultRange.endDate, ...pickedDates };

  return (
    <Card>
      <Text color="textMuted">{t('operator.reports.export.message')}</Text>
      <Column gap="sm">
        {BOUNDS.map((bound) => (
          <ListRow
            key={bound}
            icon="calendar-outline"
            title={t(`operator.reports.export.${bound}`)}
            subtitle={<Text color="link">{formatCalendarDate(range[bound])}</Text>}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </Column>
      <Button
        variant="primary"
        icon="share-outline"
        label={t('operator.reports.export.action')}
        onPress={() => csvExport.mutate(range)}
        isPending={csvExport.isPending}
        requiresConnection
      />
      {editedBound && (
        <DateTimePicker
          mode="date"
          title={t(`operator.reports.export.${editedBound}`)}
          value={range[editedBound]}
          maximumDate={defaultRange.endDate}
          onConfirm={(date) => setPickedDates({ ...pickedDates, [editedBound]: date })}
          onClose={() => setEditedBound(null)}
        />
      )}
    </Card>
  );
}
