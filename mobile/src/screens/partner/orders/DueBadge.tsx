import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getServerTime } from '../../../services/serverClock';

const TICK_INTERVAL_MS = 30_000;

type DueBadgeProps = {
  readyBy: string;
  /** Renders nothing before `readyBy`, for a card that already displays that time. */
  isHiddenUntilLate?: boolean;
};

export function DueBadge({ readyBy, isHiddenUntilLate = false }: DueBadgeProps) {
  const { t } = useTranslation();
  const { formatDate, formatDayTime, formatDurationFromNow, formatTime } = useFormat();
  const [currentTime, setCurrentTime] = useState(getServerTime);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(getServerTime()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (Date.parse(readyBy) < currentTime) {
    return <Badge tone="danger" label={t('partner.board.late', { duration: formatDurationFromNow(readyBy) })} />;
  }
  if (isHiddenUntilLate) return null;
  const isDueToday = formatDate(readyBy) === formatDate(currentTime);
  const time = isDueToday ? formatTime(readyBy) : formatDayTime(readyBy, { isMidSentence: true, template: 'D MMM' });
  return <Badge tone={isDueToday ? 'warning' : 'neutral'} label={t('partner.board.due', { time })} />;
}
