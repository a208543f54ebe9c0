// The Date header has one-second resolution; smaller corrections would make countdowns jitter.
const OFFSET_TOLERANCE_MS = 2_000;

let offsetMs = 0;

/** Returns the server's time in epoch milliseconds, independent of the device clock's error. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

export function synchronizeServerClock(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) offsetMs = measuredOffsetMs;
}
