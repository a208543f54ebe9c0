import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { ComplaintStatus } from '../../services/api/generated';
import { Badge } from '../display/Badge';

const TONE_BY_STATUS: Record<ComplaintStatus, Tone> = {
  open: 'neutral',
  in_review: 'warning',
  resolved: 'success',
  rejected: 'danger',
};

export function ComplaintStatusBadge({ status, isOnHeader }: { status: ComplaintStatus; isOnHeader?: boolean }) {
  const { t } = useTranslation();
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`complaints.statuses.${status}`)} isOnHeader={isOnHeader} />;
}
