import type { ServiceKind, ServiceUnit } from '../services/api/generated';

/** The unit by which most shops price each kind, in display order. */
export const DEFAULT_UNIT_BY_KIND: Record<ServiceKind, ServiceUnit> = {
  wash_fold: 'kg',
  wash_iron: 'kg',
  iron_only: 'kg',
  dry_clean: 'item',
  bedding: 'item',
  shoes: 'item',
};

export const SERVICE_KINDS = Object.keys(DEFAULT_UNIT_BY_KIND) as ServiceKind[];
