import { formatCountdown } from './formatCountdown';

test.each([
  [0, '0:00'],
  [168, '2:48'],
  [785, '13:05'],
  [3600, '1:00:00'],
  [86_399, '23:59:59'],
])('formats %d seconds as %s', (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});
