const WEIGHT_PATTERN = /^(\d+\.?|\d*\.\d0*)$/;

/**
 * Parses kilograms typed with a decimal point or comma. Returns `null` unless `text` is a multiple of 0.1.
 * The permitted range is the server's rule and is not checked here.
 */
export function parseWeight(text: string): number | null {
  const normalizedText = text
    .trim()
    .replace(/\s*kg$/i, '')
    .replace(',', '.');
  return WEIGHT_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
