const INDONESIAN_MOBILE_PATTERN = /^\+62(8\d{2})(\d{4})(\d{2,})$/;

/** Formats an Indonesian E.164 mobile number as `0812-3456-7890`. Any other `phone` is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(INDONESIAN_MOBILE_PATTERN, '0$1-$2-$3');
}
