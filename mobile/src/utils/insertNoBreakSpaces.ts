export const NO_BREAK_SPACE = '\u00A0';

/** Matches the space between a number and its unit, and the space before a `joinDetails` separator. */
const NO_BREAK_PATTERN = /(\d) (?=[a-z])| (?=·)/g;

export function insertNoBreakSpaces(text: string): string {
  return text.replace(NO_BREAK_PATTERN, `$1${NO_BREAK_SPACE}`);
}
