const WORD_JOINER = '\u2060';

// Each pattern requires a preceding space: a value that starts the text breaks only if it is wider than the line.
const CODE_PREFIX_PATTERN = /\s[A-Z]{2,}-(?=[A-Z0-9])/g;
const RANGE_START_PATTERN = /\s\d{2}[:.]\d{2}–(?=\d)/g;

/** Prevents a line break after the dash of a time range in `text`. */
export function joinTimeRanges(text: string): string {
  return text.replace(RANGE_START_PATTERN, `$&${WORD_JOINER}`);
}

/** Prevents a line break after the dash of an order code, a reference or a time range in `text`. */
export function insertWordJoiners(text: string): string {
  return joinTimeRanges(text).replace(CODE_PREFIX_PATTERN, `$&${WORD_JOINER}`);
}
