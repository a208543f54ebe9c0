import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import type { Tone } from '../../../constants/theme';
import type { UserStatus } from '../../../services/api/generated';

const TONE_BY_STATUS: Record<UserStatus, Tone> = { active: 'success', pending: 'warning', suspended: 'danger' };

export function StatusBadge({ status, isOnHeader }: { status: UserStatus; isOnHeader?: boolean }) {
  const { t } = useTranslation();
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`account.people.statuses.${status}`)} isOnHeader={isOnHeader} />;
}
