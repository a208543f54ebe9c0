import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/id';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';

dayjs.extend(utc);

const TIME_SEPARATORS = { en: ':', id: '.' };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** An ISO 8601 string, epoch milliseconds or a `Date`. */
type Timestamp = string | number | Date;

/**
 * `isMidSentence` lowercases "Today", "Tomorrow" and "Yesterday", and spells out an Indonesian weekday.
 * The dayjs `template` formats every day but those three.
 */
type DayOptions = { isMidSentence?: boolean; template?: string };

type DateFormatterOptions = {
  language: keyof typeof TIME_SEPARATORS;
  t: TFunction;
  utcOffsetMinutes: number;
  getCurrentTime: () => number;
};

export type DateFormatters = {
  /** Formats with a dayjs `template`, by default as `11 Jan 2027`. */
  formatDate: (timestamp: Timestamp, template?: string) => string;
  /** As `formatDate`, for a `YYYY-MM-DD` `date`, which has no time zone. */
  formatCalendarDate: (date: string, template?: string) => string;
  /** `5–11 January` or `13 December–11 January`, for `YYYY-MM-DD` dates. */
  formatCalendarRange: (startDate: string, endDate: string) => string;
  formatTime: (timestamp: Timestamp) => string;
  /** Localizes an `HH:mm` or `HH:mm:ss` time of day. */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Fri, 8 Jan`. */
  formatDay: (timestamp: Timestamp, options?: DayOptions) => string;
  /** `Today, 09:41`. */
  formatDayTime: (timestamp: Timestamp, options?: DayOptions) => string;
  /** `10:00–11:00`. */
  formatSlotRange: (slotStart: Timestamp) => string;
  /** `Today, 10:00–11:00`. */
  formatSlot: (slotStart: Timestamp, options?: DayOptions) => string;
  /** Rounds down to one unit: `40 min`, `24 h` or `3 days`. */
  formatDuration: (minutes: number) => string;
  /** The duration between the current time and a past or future `timestamp`. */
  formatDurationFromNow: (timestamp: Timestamp) => string;
  /** `Just now`, `5 min ago`, and after 24 hours the result of `formatDayTime`. */
  formatTimeAgo: (timestamp: Timestamp) => string;
};

export function createDateFormatters({
  language,
  t,
  utcOffsetMinutes,
  getCurrentTime,
}: DateFormatterOptions): DateFormatters {
  // Shifts in UTC mode, because `dayjs.tz()` returns incorrect values on Hermes.
  function convertToRegionTime(timestamp: Timestamp): Dayjs {
    return dayjs.utc(timestamp).add(utcOffsetMinutes, 'minute').locale(language);
  }

  function getElapsedMinutes(timestamp: Timestamp): number {
    return dayjs.utc(getCurrentTime()).diff(dayjs.utc(timestamp), 'minute');
  }

  function getRelativeDayName(dayOffset: number): string | null {
    if (dayOffset === -1) return t('common.time.yesterday');
    if (dayOffset === 0) return t('common.time.today');
    if (dayOffset === 1) return t('common.time.tomorrow');
    return null;
  }

  function formatCalendarDate(date: string, template = 'D MMM YYYY'): string {
    return dayjs(date).locale(language).format(template);
  }

  function formatCalendarRange(startDate: string, endDate: string): string {
    const startTemplate = dayjs(startDate).isSame(endDate, 'month') ? 'D' : 'D MMMM';
    return `${formatCalendarDate(startDate, startTemplate)}–${formatCalendarDate(endDate, 'D MMMM')}`;
  }

  function formatTimeOfDay(timeOfDay: string): string {
    return timeOfDay.split(':', 2).join(TIME_SEPARATORS[language]);
  }

  function formatTime(timestamp: Timestamp): string {
    return formatTimeOfDay(convertToRegionTime(timestamp).format('HH:mm'));
  }

  function formatDay(timestamp: Timestamp, { isMidSentence, template }: DayOptions = {}): string {
    const day = convertToRegionTime(timestamp).startOf('day');
    const today = convertToRegionTime(getCurrentTime()).startOf('day');
    const relativeDayName = getRelativeDayName(day.diff(today, 'day'));
    if (relativeDayName) return isMidSentence ? relativeDayName.toLowerCase() : relativeDayName;
    // Indonesian abbreviations such as "Sen" and "Min" read as other words inside a sentence.
    const weekdayToken = isMidSentence && language === 'id' ? 'dddd' : 'ddd';
    return day.format(template ?? (day.year() === today.year() ? `${weekdayToken}, D MMM` : 'D MMM YYYY'));
  }

  function formatSlotRange(slotStart: Timestamp): string {
    const slotEnd = dayjs.utc(slotStart).add(1, 'hour').valueOf();
    return `${formatTime(slotStart)}–${formatTime(slotEnd)}`;
  }

  function formatDuration(minutes: number): string {
    if (minutes < MINUTES_PER_HOUR) return t('common.time.minutes', { minutes: Math.floor(minutes) });
    if (minutes < 3 * MINUTES_PER_DAY) return t('common.time.hours', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
    return t('common.time.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  }

  function formatDayTime(timestamp: Timestamp, options?: DayOptions): string {
    return `${formatDay(timestamp, options)}, ${formatTime(timestamp)}`;
  }

  function formatTimeAgo(timestamp: Timestamp): string {
    const elapsedMinutes = getElapsedMinutes(timestamp);
    if (elapsedMinutes < 1) return t('common.time.justNow');
    if (elapsedMinutes < MINUTES_PER_DAY) return t('common.time.ago', { duration: formatDuration(elapsedMinutes) });
    return formatDayTime(timestamp);
  }

  return {
    formatCalendarDate,
    formatCalendarRange,
    formatTime,
    formatTimeOfDay,
    formatDay,
    formatDayTime,
    formatSlotRange,
    formatDuration,
    formatTimeAgo,
    formatDate: (timestamp, template = 'D MMM YYYY') => convertToRegionTime(timestamp).format(template),
    formatSlot: (slotStart, options) => `${formatDay(slotStart, options)}, ${formatSlotRange(slotStart)}`,
    formatDurationFromNow: (timestamp) => formatDuration(Math.max(1, Math.abs(getElapsedMinutes(timestamp)))),
  };
}
