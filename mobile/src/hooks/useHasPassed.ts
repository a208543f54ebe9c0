import { useSyncExternalStore } from 'react';

import { getServerTime } from '../services/serverClock';

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns whether the server's clock has reached `deadline`. Re-renders the caller only when that changes. */
export function useHasPassed(deadline: string | null): boolean {
  return useSyncExternalStore(subscribeToClock, () => deadline !== null && Date.parse(deadline) <= getServerTime());
}
