function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `totalSeconds` as `m:ss`, or as `h:mm:ss` from one hour up. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
