const WORD_JOINER = '\u2060';
const CODE_PREFIX_PATTERN = /\b[A-Z]{2,}-(?=[A-Z0-9])/g;

/** Prevents a line break after the hyphen of each order code or reference in `text`. */
export function insertWordJoiners(text: string): string {
  return text.replace(CODE_PREFIX_PATTERN, `$&${WORD_JOINER}`);
}
