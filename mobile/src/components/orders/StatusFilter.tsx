import { useTranslation } from 'react-i18next';

import { STATUSES_BY_GROUP, type StatusGroup } from '../../queries/orders';
import { ChipGroup } from '../inputs/ChipGroup';

const GROUPS = Object.keys(STATUSES_BY_GROUP) as StatusGroup[];

type StatusFilterProps = { value: StatusGroup; onChange: (group: StatusGroup) => void };

export function StatusFilter({ value, onChange }: StatusFilterProps) {
  const { t } = useTranslation();
  const options = GROUPS.map((group) => ({ value: group, label: t(`orders.list.filters.${group}`) }));
  return <ChipGroup label={t('orders.list.filterLabel')} options={options} value={value} onChange={onChange} />;
}
