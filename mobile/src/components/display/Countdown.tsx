import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '../../services/serverClock';
import { formatCountdown } from '../../utils/formatCountdown';
import { Badge } from './Badge';

const TICK_INTERVAL_MS = 1000;
const URGENT_THRESHOLD_SECONDS = 180;

type CountdownProps = {
  /** An ISO 8601 string or epoch milliseconds, on the server's clock. */
  deadline: string | number;
  onExpire?: () => void;
  /** Replaces the default badge. */
  children?: (time: string, secondsLeft: number) => ReactNode;
};

function getSecondsLeft(deadline: CountdownProps['deadline']): number {
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - getServerTime()) / 1000));
}

function CountdownTimer({ deadline, onExpire, children }: CountdownProps) {
  const { t } = useTranslation();
  const [secondsLeft, setSecondsLeft] = useState(() => getSecondsLeft(deadline));
  const isExpired = secondsLeft === 0;
  const notifyExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    if (isExpired) {
      notifyExpiry();
      return;
    }
    const intervalId = setInterval(() => setSecondsLeft(getSecondsLeft(deadline)), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [deadline, isExpired]);

  const time = formatCountdown(secondsLeft);
  if (children) return children(time, secondsLeft);
  const tone = secondsLeft < URGENT_THRESHOLD_SECONDS ? 'danger' : 'warning';
  return <Badge icon="timer-outline" label={isExpired ? t('common.timeIsUp') : time} tone={tone} hasTabularDigits />;
}

/** Owns its timer state, so that a tick does not re-render the parent. A new `deadline` resets that state. */
export function Countdown(props: CountdownProps) {
  return <CountdownTimer key={props.deadline} {...props} />;
}
