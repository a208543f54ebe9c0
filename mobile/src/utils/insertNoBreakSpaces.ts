export const NO_BREAK_SPACE = '\u00A0';

/** Excludes amounts and times, which have no unit and would form a word too long for large text. */
const QUANTITY_PATTERN = /((?:^|\s)\d{1,3}(?:[.,]\d)?) (?=[a-z])/g;

/** Prevents a line break between a quantity and its unit, and before a `joinDetails` separator. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(QUANTITY_PATTERN, `$1${NO_BREAK_SPACE}`).replaceAll(' ·', `${NO_BREAK_SPACE}·`);
}
