import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, FieldError, Icon } from '../../../components';
import { DateTimePicker } from '../../../components/forms/DateTimePicker';
import { radii } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../hooks/useTheme';
import type { SlotResponse } from '../../../services/api/generated';
import { usePickupDays } from './usePickupDays';

const DAY_CHIP_COUNT = 3;

type SlotPickerProps = { slots: SlotResponse[]; value: string; onChange: (slotStart: string) => void };

export function SlotPicker({ slots, value, onChange }: SlotPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSlotRange, formatTime } = useFormat();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [isDateUnavailable, setIsDateUnavailable] = useState(false);
  const days = usePickupDays(slots);
  const selectedDay = days.find((day) => day.slots.some(({ slotStart }) => slotStart === value)) ?? days[0];
  if (!selectedDay) return null;

  const firstDays = days.slice(0, DAY_CHIP_COUNT);
  const visibleDays = firstDays.includes(selectedDay) ? firstDays : [...firstDays.slice(0, -1), selectedDay];
  // Of the slots that have passed, only the latest is listed, so that the first available one needs no scrolling.
  const firstAvailableIndex = selectedDay.slots.findIndex((slot) => slot.isAvailable);
  const visibleSlots = selectedDay.slots.slice(Math.max(firstAvailableIndex - 1, 0));

  function selectSlot(slotStart: string): void {
    setIsDateUnavailable(false);
    onChange(slotStart);
  }

  /** Keeps the selected time of day if `date` offers it. */
  function selectDate(date: string): void {
    const availableSlots = days.find((day) => day.date === date)?.slots.filter((slot) => slot.isAvailable) ?? [];
    const slot =
      availableSlots.find(({ slotStart }) => formatTime(slotStart) === formatTime(value)) ?? availableSlots[0];
    if (slot) selectSlot(slot.slotStart);
    else setIsDateUnavailable(true);
  }

  return (
    <>
      <ChipGroup
        label={t('booking.slots.day')}
        options={visibleDays.map(({ date, name, label }) => ({ value: date, caption: name, label }))}
        value={selectedDay.date}
        onChange={selectDate}
      >
        <Card
          accessibilityLabel={t('booking.slots.chooseDate')}
          onPress={() => setIsDatePickerOpen(true)}
          style={styles.calendarButton}
        >
          <Icon name="calendar-outline" size={22} color="text" />
        </Card>
      </ChipGroup>
      {isDateUnavailable && <FieldError message={t('booking.slots.noneOnDate')} />}
      <ChipGroup
        key={selectedDay.date}
        label={t('booking.slots.title')}
        options={visibleSlots.map(({ slotStart, isAvailable }) => ({
          value: slotStart,
          label: formatSlotRange(slotStart),
          isDisabled: !isAvailable,
        }))}
        value={value}
        onChange={selectSlot}
      />
      {isDatePickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('booking.slots.date')}
          value={selectedDay.date}
          minimumDate={days[0]?.date}
          maximumDate={days.at(-1)?.date}
          onConfirm={selectDate}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  calendarButton: {
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderColor: colors.buttonBorder,
  },
}));
