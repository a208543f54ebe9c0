import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useNotificationSound } from '../../../hooks/useNotificationSound';

const REPEAT_INTERVAL_MS = 8_000;

/** Repeats the user's sound while `hasIncomingOrders`. The order's notification has already played it once. */
export function useIncomingOrderAlarm(hasIncomingOrders: boolean): void {
  const playSound = useNotificationSound();
  const repeatSound = useEffectEvent(() => {
    // While offline or in the background, the cached orders may already have expired.
    if (onlineManager.isOnline() && focusManager.isFocused()) playSound();
  });

  useEffect(() => {
    if (!hasIncomingOrders) return;
    const intervalId = setInterval(() => repeatSound(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasIncomingOrders]);
}
