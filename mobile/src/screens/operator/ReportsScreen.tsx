import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, ListRow, QueryView, Row, Screen, ScrollBody, SectionLabel } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { invalidateTags } from '../../queries/queryClient';
import { useReconciliation, useReportSummary } from '../../queries/reports';
import type { SummaryResponse } from '../../services/api/generated';
import { OperatorHeader } from './OperatorHeader';
import { DailyChartCard } from './reports/DailyChartCard';
import { ExportCard } from './reports/ExportCard';
import { RateCard } from './reports/RateCard';
import { ReconciliationCard } from './reports/ReconciliationCard';
import { PeriodReportSkeleton, ReconciliationSkeleton } from './reports/reportSkeletons';

const PERIOD_DAY_COUNTS = [7, 30, 90] as const;

function PeriodReport({ summary }: { summary: SummaryResponse }) {
  const { t } = useTranslation();
  const { formatInteger, formatRupiah } = useFormat();
  return (
    <>
      <DailyChartCard
        title={t('operator.reports.revenue')}
        hint={t('operator.reports.revenueHint')}
        summary={summary}
        metric="revenue"
        formatValue={formatRupiah}
      />
      <Row gap="md" align="stretch" isWrapping>
        <RateCard title={t('operator.reports.acceptanceRate')} rate={summary.acceptanceRate} />
        <RateCard title={t('operator.reports.onTimeRate')} rate={summary.onTimeRate} />
      </Row>
      <DailyChartCard
        title={t('operator.reports.orders')}
        summary={summary}
        metric="orderCount"
        formatValue={formatInteger}
      />
      <SectionLabel title={t('operator.reports.export.title')} />
      <ExportCard defaultRange={summary} />
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState<(typeof PERIOD_DAY_COUNTS)[number]>(PERIOD_DAY_COUNTS[0]);
  // The tab stays mounted. Both reports are expensive, so they run on each visit and never in the background.
  const isFocused = useIsFocused();
  const summaryQuery = useReportSummary(dayCount, isFocused);
  const reconciliationQuery = useReconciliation(isFocused);
  const options = PERIOD_DAY_COUNTS.map((count) => ({ value: count, label: t('common.time.days', { count }) }));
  const refetchReports = () => invalidateTags('reports');
  // Until either report has loaded, the summary's loading or error state stands for both.
  const hasReport = Boolean(summaryQuery.data ?? reconciliationQuery.data);

  return (
    <Screen header={<OperatorHeader title={t('app.tabs.Reports')} />}>
      <ScrollBody onRefresh={refetchReports}>
        <ChipGroup label={t('operator.reports.period')} options={options} value={dayCount} onChange={setDayCount} />
        <QueryView query={{ ...summaryQuery, refetch: refetchReports }} skeleton={<PeriodReportSkeleton />} isInline>
          {(summary) => <PeriodReport key={dayCount} summary={summary} />}
        </QueryView>
        {hasReport && (
          <>
            <SectionLabel title={t('operator.reports.reconciliation.title')} />
            <QueryView query={reconciliationQuery} skeleton={<ReconciliationSkeleton />} isInline>
              {(report) => <ReconciliationCard report={report} checkedAt={reconciliationQuery.dataUpdatedAt} />}
            </QueryView>
          </>
        )}
        <Card>
          <ListRow
            icon="document-text-outline"
            title={t('operator.reports.audit.title')}
            subtitle={t('operator.reports.audit.subtitle')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
