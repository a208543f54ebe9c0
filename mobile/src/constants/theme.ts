import type { TextStyle } from 'react-native';

const lightColors = {
  header: '#2A4553',
  primary: '#3D6173',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#DCE8EE',
  /** Translucent fill of a control placed on `header` or `primary`. */
  onPrimaryFill: '#FFFFFF24',
  link: '#3D6173',
  primaryTint: '#E4ECF0',
  primarySoft: '#8FB3C4',
  accent: '#FFBD4A',
  accentStrong: '#E0A231',
  onAccent: '#3D2A00',
  accentTint: '#FFF3DC',
  background: '#FBF8F3',
  /** Behind fields that are not in a card. The dark `surface` is too close to `header` for this. */
  formBackground: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F4EFE7',
  text: '#1F2E36',
  textMuted: '#596972',
  border: '#E3DED5',
  borderStrong: '#B4BFC5',
  buttonBorder: '#E3DED5',
  success: '#256B4C',
  successTint: '#E3F2EA',
  warning: '#8A5200',
  danger: '#B5392A',
  onDanger: '#FFFFFF',
  dangerTint: '#FCEAE6',
  switchTrack: '#256B4C',
  skeleton: '#ECE6DC',
  backdrop: '#101B2199',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  header: '#1B2F3A',
  link: '#9CC3D5',
  primaryTint: '#223844',
  primarySoft: '#5A8093',
  accentStrong: '#FFBD4A',
  accentTint: '#3A3018',
  background: '#101B21',
  formBackground: '#101B21',
  surface: '#192831',
  surfaceMuted: '#21323B',
  text: '#EEF3F5',
  textMuted: '#A3B4BD',
  border: '#2B3E49',
  borderStrong: '#4C6573',
  buttonBorder: '#4C6573',
  success: '#7BD3A6',
  successTint: '#17362A',
  warning: '#FFCB73',
  danger: '#FF9A8A',
  onDanger: '#42211D',
  dangerTint: '#42211D',
  switchTrack: '#37966B',
  skeleton: '#263944',
  backdrop: '#000000A6',
};

export type Theme = { isDark: boolean; colors: Record<ColorName, string> };

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** Foreground and background pairs for badges, notices and icon circles. */
export const tones = {
  neutral: { foreground: 'link', background: 'primaryTint' },
  muted: { foreground: 'textMuted', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'accentTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, gutter: 16 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { small: 6, field: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, field: 54 } as const;

export const durations = { fast: 150, normal: 250 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = { card: '0 4px 14px #16262F14', floating: '0 3px 10px #16262F33' } as const;

export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
