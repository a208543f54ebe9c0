/** Returns the first code point of each of the first two words of `name`, in upper case. */
export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
