import { getServerTime, synchronizeServerClock } from './serverClock';

const SERVER_DATE = 'Sat, 09 Jan 2027 03:05:00 GMT';

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T03:00:00Z'));
  synchronizeServerClock(SERVER_DATE);
});

test('corrects a device clock that is 5 minutes slow', () => {
  expect(getServerTime()).toBe(Date.parse(SERVER_DATE));
});

test.each(['Sat, 09 Jan 2027 03:05:01 GMT', 'not a date'])('keeps the offset for the Date header "%s"', (header) => {
  synchronizeServerClock(header);
  expect(getServerTime()).toBe(Date.parse(SERVER_DATE));
});
