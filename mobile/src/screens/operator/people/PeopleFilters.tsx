import { useTranslation } from 'react-i18next';

import { ChipGroup, Column } from '../../../components';
import type { PeopleFilter } from '../../../queries/people';

const ROLES = [undefined, 'customer', 'partner', 'courier', 'operator'] as const;
const STATUSES = [undefined, 'pending', 'suspended', 'active'] as const;

type PeopleFiltersProps = { filter: PeopleFilter; onChange: (filter: PeopleFilter) => void };

export function PeopleFilters({ filter, onChange }: PeopleFiltersProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <ChipGroup
        label={t('account.people.roleFilter')}
        options={ROLES.map((value) => ({
          value,
          label: t(value ? `account.people.roles.${value}` : 'account.people.allRoles'),
        }))}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role })}
      />
      <ChipGroup
        label={t('account.people.statusFilter')}
        options={STATUSES.map((value) => ({
          value,
          label: t(value ? `account.people.statuses.${value}` : 'account.people.allStatuses'),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </Column>
  );
}
