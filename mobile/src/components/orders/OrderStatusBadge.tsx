import type { Tone } from '../../constants/theme';
import { Badge } from '../display/Badge';
import { getDisplayStatus, type DisplayStatus, type StatusFields } from './displayStatus';
import { useOrderText } from './useOrderText';

const TONE_BY_STATUS: Partial<Record<DisplayStatus, Tone>> = {
  requested: 'warning',
  delivered: 'success',
  completed: 'success',
  cancelled: 'muted',
  closed: 'muted',
  declined: 'danger',
};

export function OrderStatusBadge({ order, isOnHeader }: { order: StatusFields; isOnHeader?: boolean }) {
  const { formatStatus } = useOrderText();
  return <Badge label={formatStatus(order)} tone={TONE_BY_STATUS[getDisplayStatus(order)]} isOnHeader={isOnHeader} />;
}
