import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DateTimeInputProps } from './types';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// A time needs a date to become a Date; this one has no daylight saving transition.
const REFERENCE_DATE = '2020-01-15';

function parseOptionalDate(value: string | undefined): Date | undefined {
  return value ? dayjs(value).toDate() : undefined;
}

/** Renders an inline spinner on iOS and opens the system dialog on Android. */
export function NativeDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel } = props;
  const { i18n } = useTranslation();

  // A new callback identity makes the library reopen the Android dialog, which resets the user's selection.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const handleDismiss = useCallback(() => propsRef.current.onDismiss(), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => propsRef.current.onChange(dayjs(date).format(VALUE_FORMATS[mode])),
    [mode],
  );

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      value={dayjs(mode === 'time' ? `${REFERENCE_DATE}T${value}` : value).toDate()}
      minimumDate={parseOptionalDate(minimumDate)}
      maximumDate={parseOptionalDate(maximumDate)}
      // iOS takes the 24-hour clock from the locale, and Android from is24Hour.
      locale={i18n.language === 'id' ? 'id-ID' : 'en-GB'}
      is24Hour
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
