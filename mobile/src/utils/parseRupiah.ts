const CURRENCY_PREFIX_PATTERN = /^(rp\.?|idr)/i;
const ZERO_CENTS_PATTERN = /[.,](00|-)$/;
const GROUPED_DIGITS_PATTERN = /^(\d+|\d{1,3}(\.\d{3})+|\d{1,3}(,\d{3})+)$/;

/** Parses an amount in English or Indonesian notation. Returns `null` unless `text` is a whole number of rupiah. */
export function parseRupiah(text: string): number | null {
  const groupedDigits = text.replace(/\s/g, '').replace(CURRENCY_PREFIX_PATTERN, '').replace(ZERO_CENTS_PATTERN, '');
  if (!GROUPED_DIGITS_PATTERN.test(groupedDigits)) return null;
  const amount = Number(groupedDigits.replace(/[.,]/g, ''));
  return Number.isSafeInteger(amount) ? amount : null;
}
