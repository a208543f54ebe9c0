import { i18n } from '../locales';
import { createDateFormatters } from './formatDates';

// Monday 11 January 2027, 09:41 at UTC+7.
const CURRENT_TIME = Date.parse('2027-01-11T02:41:00Z');

function createFormatters(language: 'en' | 'id', utcOffsetMinutes = 420) {
  return createDateFormatters({
    language,
    t: i18n.getFixedT(language),
    utcOffsetMinutes,
    getCurrentTime: () => CURRENT_TIME,
  });
}

const english = createFormatters('en');
const indonesian = createFormatters('id');

test.each([
  [420, '09:00'],
  [540, '11:00'],
])('formats 02:00 UTC at an offset of %d minutes as %s', (utcOffsetMinutes, expected) => {
  expect(createFormatters('en', utcOffsetMinutes).formatTime('2027-01-11T02:00:00Z')).toBe(expected);
});

test('formats a calendar date without applying the offset', () => {
  expect(createFormatters('id', -300).formatCalendarDate('2026-12-01')).toBe('1 Des 2026');
});

test.each([
  ['2027-01-05', '5–11 January'],
  ['2026-12-13', '13 December–11 January'],
])('formats the range from %s to 11 January 2027 as %s', (startDate, expected) => {
  expect(english.formatCalendarRange(startDate, '2027-01-11')).toBe(expected);
});

test('omits the seconds of a time of day', () => {
  expect(indonesian.formatTimeOfDay('21:00:00')).toBe('21.00');
});

test.each([
  ['2027-01-10T16:59:00Z', 'Yesterday'],
  ['2027-01-10T17:00:00Z', 'Today'],
  ['2027-01-11T17:00:00Z', 'Tomorrow'],
  ['2027-01-08T03:00:00Z', 'Fri, 8 Jan'],
  ['2026-12-30T03:00:00Z', '30 Dec 2026'],
])('formats the regional day of %s as "%s"', (timestamp, expected) => {
  expect(english.formatDay(timestamp)).toBe(expected);
});

test('uses Indonesian day and month names', () => {
  expect(indonesian.formatDate('2027-05-07T03:00:00Z', 'dddd, D MMMM')).toBe('Jumat, 7 Mei');
});

test('lowercases a relative day in mid-sentence', () => {
  expect(english.formatDayTime('2027-01-12T03:30:00Z', { isMidSentence: true })).toBe('tomorrow, 10:30');
});

test('formats a slot as a one-hour range', () => {
  expect(english.formatSlot('2027-01-11T03:00:00Z')).toBe('Today, 10:00–11:00');
  expect(indonesian.formatSlot('2027-01-11T03:00:00Z')).toBe('Hari ini, 10.00–11.00');
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [48 * 60, '48 h'],
  [72 * 60, '3 days'],
])('formats a duration of %d minutes as "%s"', (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

test('formats the duration until a future timestamp', () => {
  expect(english.formatDurationFromNow('2027-01-12T00:50:00Z')).toBe('22 h');
});

test.each([
  ['2027-01-11T02:40:30Z', 'Just now'],
  ['2027-01-11T02:36:00Z', '5 min ago'],
  ['2027-01-10T02:00:00Z', 'Yesterday, 09:00'],
])('formats the age of %s as "%s"', (timestamp, expected) => {
  expect(english.formatTimeAgo(timestamp)).toBe(expected);
});
