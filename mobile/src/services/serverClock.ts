// A Date header omits the fraction of a second, and Uvicorn reuses it for up to a second.
const MAX_HEADER_AGE_MS = 2_000;

let offsetMs = 0;

/**
 * Returns the server's time in epoch milliseconds, independent of the device clock's error.
 * It is up to 4 s ahead rather than behind, so that a countdown does not show more time than is left.
 */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

export function synchronizeServerClock(dateHeader: string): void {
  const correctionMs = Date.parse(dateHeader) + MAX_HEADER_AGE_MS - getServerTime();
  // A smaller backward correction reflects only the age of `dateHeader`, and would make countdowns jitter.
  if (correctionMs > 0 || correctionMs < -MAX_HEADER_AGE_MS) offsetMs += correctionMs;
}
