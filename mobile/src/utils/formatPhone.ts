const INDONESIAN_MOBILE_PATTERN = /^\+62(8\d{2})(\d{4})(\d{2,})$/;
/** Jakarta, Bandung, Semarang, Surabaya and Medan have two-digit area codes; the other areas have three digits. */
const INDONESIAN_LANDLINE_PATTERN = /^\+62(2[124]|[36]1|[2-79]\d{2})(\d{2,4})(\d{4})$/;

/** Formats an Indonesian E.164 number as `0812-3456-7890` or `(022) 555-0100`. Any other `phone` is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(INDONESIAN_MOBILE_PATTERN, '0$1-$2-$3').replace(INDONESIAN_LANDLINE_PATTERN, '(0$1) $2-$3');
}
