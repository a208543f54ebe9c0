export type Device = { width: number; height: number; insets: { top: number; bottom: number } };

export type Variant = { device: Device; theme: 'light' | 'dark'; language: 'en' | 'id'; fontScale: number };

const REGULAR_PHONE: Device = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE: Device = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const DEFAULT_VARIANT: Variant = { device: REGULAR_PHONE, theme: 'light', language: 'en', fontScale: 1 };

export const VARIANTS = {
  light: DEFAULT_VARIANT,
  indonesian: { ...DEFAULT_VARIANT, language: 'id' },
  // Indonesian text is longer than English text, so it overflows first.
  small: { ...DEFAULT_VARIANT, language: 'id', device: SMALL_PHONE },
  dark: { ...DEFAULT_VARIANT, theme: 'dark' },
  'large-text': { ...DEFAULT_VARIANT, fontScale: 2 },
} satisfies Record<string, Variant>;
