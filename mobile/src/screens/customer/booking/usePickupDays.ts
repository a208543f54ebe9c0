import { useMemo } from 'react';

import { useFormat } from '../../../hooks/useFormat';
import type { SlotResponse } from '../../../services/api/generated';

type PickupDay = {
  /** `YYYY-MM-DD` in the region's time zone. */
  date: string;
  /** `Today`, `Tomorrow` or `Wed`. */
  name: string;
  /** `13 Jan`. */
  label: string;
  slots: SlotResponse[];
};

/** Groups `slots` by date, omitting dates without an available slot. */
export function usePickupDays(slots: SlotResponse[]): PickupDay[] {
  const { formatDate, formatDay } = useFormat();
  return useMemo(() => {
    const dayByDate = new Map<string, PickupDay>();
    for (const slot of slots) {
      const date = formatDate(slot.slotStart, 'YYYY-MM-DD');
      const day = dayByDate.get(date) ?? {
        date,
        name: formatDay(slot.slotStart, { template: 'ddd' }),
        label: formatDate(slot.slotStart, 'D MMM'),
        slots: [],
      };
      day.slots.push(slot);
      dayByDate.set(date, day);
    }
    return [...dayByDate.values()].filter((day) => day.slots.some((slot) => slot.isAvailable));
  }, [slots, formatDate, formatDay]);
}
