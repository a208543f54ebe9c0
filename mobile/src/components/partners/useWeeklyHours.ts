import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { DailyHours } from '../../services/api/generated';
import { getServerTime } from '../../services/serverClock';

/** In the order of the API's `weekday`. */
const WEEKDAY_KEYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

export type Weekday = {
  weekday: number;
  name: string;
  isToday: boolean;
  /** Undefined on a closed day. */
  hours: DailyHours | undefined;
  hoursText: string;
};

export function isAllDay({ opens, closes }: DailyHours): boolean {
  return opens === '00:00' && closes === '00:00';
}

/** Returns all seven days from Monday, each with its entry of `weeklyHours` and its text. */
export function useWeeklyHours(weeklyHours: DailyHours[]): Weekday[] {
  const { t } = useTranslation();
  const { formatDate, formatTimeOfDay } = useFormat();
  // dayjs counts from Sunday.
  const currentWeekday = (Number(formatDate(getServerTime(), 'd')) + 6) % 7;

  function formatHours(hours: DailyHours | undefined): string {
    if (!hours) return t('partner.hours.closed');
    if (isAllDay(hours)) return t('partner.hours.allDay');
    const range = `${formatTimeOfDay(hours.opens)}–${formatTimeOfDay(hours.closes)}`;
    const isOvernight = hours.closes <= hours.opens && hours.closes !== '00:00';
    return isOvernight ? t('partner.hours.overnight', { range }) : range;
  }

  return WEEKDAY_KEYS.map((key, weekday) => {
    const hours = weeklyHours.find((day) => day.weekday === weekday);
    const name = t(`partner.weekdays.${key}`);
    return { weekday, name, isToday: weekday === currentWeekday, hours, hoursText: formatHours(hours) };
  });
}
