const ZERO_WIDTH_SPACE = '\u200B';

/** Allows a line break before the `@` of each e-mail address in `text`, which would otherwise break at any letter. */
export function insertEmailBreaks(text: string): string {
  return text.replace(/(\S)@/g, `$1${ZERO_WIDTH_SPACE}@`);
}
