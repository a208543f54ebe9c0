import { getServerTime, synchronizeServerClock } from './serverClock';

const SERVER_DATE = 'Sat, 09 Jan 2027 03:05:00 GMT';

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T03:00:00Z'));
  synchronizeServerClock(SERVER_DATE);
});

test('corrects a slow device clock to the latest time that the Date header allows', () => {
  expect(getServerTime()).toBe(Date.parse('2027-01-09T03:05:02Z'));
});

test.each([
  { header: 'Sat, 09 Jan 2027 03:05:01 GMT', expectedTime: '2027-01-09T03:05:03Z' },
  { header: 'Sat, 09 Jan 2027 03:04:57 GMT', expectedTime: '2027-01-09T03:04:59Z' },
])('follows the Date header "$header"', ({ header, expectedTime }) => {
  synchronizeServerClock(header);
  expect(getServerTime()).toBe(Date.parse(expectedTime));
});

test.each(['Sat, 09 Jan 2027 03:04:58 GMT', 'not a date'])('keeps the offset for the Date header "%s"', (header) => {
  synchronizeServerClock(header);
  expect(getServerTime()).toBe(Date.parse('2027-01-09T03:05:02Z'));
});
