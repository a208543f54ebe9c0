import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfig } from '../queries/config';
import { getServerTime } from '../services/serverClock';
import { usePreferencesStore } from '../store/preferences';
import { createDateFormatters, type DateFormatters } from '../utils/formatDates';
import { createNumberFormatters, type NumberFormatters } from '../utils/formatNumbers';
import { formatPhone } from '../utils/formatPhone';

type Formatters = NumberFormatters & DateFormatters & { formatPhone: typeof formatPhone };

/** Returns formatters bound to the user's language and the region's UTC offset (the device's until the config loads). */
export function useFormat(): Formatters {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);
  const utcOffsetMinutes = useConfig()?.region.utcOffsetMinutes ?? dayjs().utcOffset();

  return useMemo(
    () => ({
      ...createNumberFormatters(language, t),
      ...createDateFormatters({ language, t, utcOffsetMinutes, getCurrentTime: getServerTime }),
      formatPhone,
    }),
    [language, t, utcOffsetMinutes],
  );
}
