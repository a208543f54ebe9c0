import { darkTheme, lightTheme, tones, type ColorName } from './theme';

const MIN_TEXT_CONTRAST_RATIO = 4.5;

const CONTENT_COLORS: ColorName[] = ['text', 'textMuted', 'link', 'success', 'warning', 'danger'];
const CONTENT_BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted', 'accentTint'];

const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...CONTENT_COLORS.flatMap((foreground) => CONTENT_BACKGROUNDS.map((background) => ({ foreground, background }))),
  tones.neutral,
  tones.success,
  tones.danger,
  { foreground: 'textMuted', background: 'primaryTint' },
  { foreground: 'textMuted', background: 'skeleton' },
  { foreground: 'onPrimary', background: 'header' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimaryMuted', background: 'header' },
  { foreground: 'onPrimaryMuted', background: 'primary' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onDanger', background: 'danger' },
];

function getLinearChannel(hexColor: string, offset: number) {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** Implements the WCAG 2.2 definition of relative luminance. */
function getRelativeLuminance(color: string) {
  return (
    0.2126 * getLinearChannel(color, 1) + 0.7152 * getLinearChannel(color, 3) + 0.0722 * getLinearChannel(color, 5)
  );
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio matches the WCAG reference value for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  test.each(COLOR_PAIRS)('$foreground on $background meets WCAG AA contrast', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST_RATIO);
  });
});
