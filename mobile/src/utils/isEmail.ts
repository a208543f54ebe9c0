/** Tells the two kinds of identifier apart. The server validates both. */
export function isEmail(identifier: string): boolean {
  return identifier.includes('@');
}
