import { useTranslation } from 'react-i18next';

import { Card, Column, KeyValueRow, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { ReconciliationReport } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

const ALLOCATIONS = ['balances', 'holds', 'undeliveredOrders', 'payouts', 'platformIncome'] as const;

export function ReconciliationCard({ report, checkedAt }: { report: ReconciliationReport; checkedAt: number }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'operator.reports.reconciliation' });
  const { formatRupiah, formatDayTime } = useFormat();
  return (
    <Card isDivided>
      <ListRow
        icon={report.isBalanced ? 'checkmark-circle' : 'alert-circle'}
        tone={report.isBalanced ? 'success' : 'danger'}
        title={t(report.isBalanced ? 'balanced' : 'unbalanced')}
        subtitle={t('checkedAt', { time: formatDayTime(checkedAt, { isMidSentence: true }) })}
      />
      <KeyValueRow label={t('received')} value={formatRupiah(report.received)} />
      <Column gap="sm">
        {ALLOCATIONS.map((name) => (
          <KeyValueRow key={name} label={t(name)} value={formatRupiah(report[name])} />
        ))}
      </Column>
      <KeyValueRow
        label={t('difference')}
        value={formatRupiah(report.difference)}
        valueColor={report.difference === 0 ? 'success' : 'danger'}
        isTotal
      />
      {report.discrepancies.map(({ kind, subjectId, label, expectedAmount, actualAmount }) => (
        <ListRow
          key={`${kind}-${subjectId}`}
          title={joinDetails(t(`kinds.${kind}`), label)}
          titleColor="danger"
          subtitle={t('mismatch', { expected: formatRupiah(expectedAmount), actual: formatRupiah(actualAmount) })}
        />
      ))}
    </Card>
  );
}
