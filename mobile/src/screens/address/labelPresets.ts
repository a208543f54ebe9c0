import type { IconName } from '../../components';
import { address as english } from '../../locales/en/address';
import { address as indonesian } from '../../locales/id/address';

export const LABEL_PRESETS = ['home', 'office', 'boardingHouse', 'other'] as const;

export type LabelPreset = (typeof LABEL_PRESETS)[number];

export const LABEL_ICONS: Record<LabelPreset, IconName> = {
  home: 'home',
  boardingHouse: 'bed',
  office: 'briefcase',
  other: 'location',
};

/** A label is stored as text in the language that was active when it was saved, so every catalog is checked. */
export function findLabelPreset(label: string): LabelPreset {
  return (
    LABEL_PRESETS.find((preset) => [english, indonesian].some(({ form }) => form.labels[preset] === label)) ?? 'other'
  );
}
