import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { PartnerSummary } from '../../../services/api/generated';
import { getServerTime } from '../../../services/serverClock';

type OpeningBadgeProps = {
  partner: Pick<PartnerSummary, 'isOpen' | 'openingStatus'>;
  /** Names the time at which the shop next opens or closes. */
  isDetailed?: boolean;
};

export function OpeningBadge({ partner: { isOpen, openingStatus }, isDetailed = false }: OpeningBadgeProps) {
  const { t } = useTranslation();
  const { formatDayTime, formatTime } = useFormat();
  const { isWithinHours, changesAt } = openingStatus;
  const isOpenNow = isOpen && isWithinHours;
  const shortLabel = t(isOpenNow ? 'booking.partner.open' : 'booking.partner.closed');

  function getDetailedLabel(): string {
    if (!isOpen) return t('booking.partner.notTakingOrders');
    if (!changesAt) return isWithinHours ? t('booking.partner.openAllDay') : shortLabel;
    if (!isWithinHours)
      return t('booking.partner.opensAt', { time: formatDayTime(changesAt, { isMidSentence: true }) });
    const closesWithinOneDay = dayjs(changesAt).diff(getServerTime(), 'day') < 1;
    return closesWithinOneDay ? t('booking.partner.openUntil', { time: formatTime(changesAt) }) : shortLabel;
  }

  return <Badge tone={isOpenNow ? 'success' : 'muted'} label={isDetailed ? getDetailedLabel() : shortLabel} />;
}
