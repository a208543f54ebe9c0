import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components';
import type { QueueCountsResponse, QueueKind } from '../../../services/api/generated';

const KINDS: QueueKind[] = [
  'topup',
  'claim',
  'complaint',
  'overdue_order',
  'withdrawal',
  'application',
  'problem_report',
];

type KindFilterProps = {
  value: QueueKind | undefined;
  onChange: (kind: QueueKind | undefined) => void;
  counts?: QueueCountsResponse;
};

export function KindFilter({ value, onChange, counts }: KindFilterProps) {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('common.all'), count: counts?.total },
    ...KINDS.map((kind) => ({
      value: kind,
      label: t(`operator.queue.filters.${kind}`),
      count: counts?.kinds.find((entry) => entry.kind === kind)?.count,
    })),
  ];
  return <ChipGroup label={t('operator.queue.filter')} options={options} value={value} onChange={onChange} />;
}
