/** Groups digits in threes. The last group takes a fourth digit rather than leave it alone: `000 111 2233`. */
export function formatAccountNumber(digits: string): string {
  return digits.replace(/\d{3}(?=\d{2})/g, '$& ');
}
