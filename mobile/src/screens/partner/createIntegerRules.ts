/** Returns form rules that accept digits with surrounding spaces, and otherwise report `message`. */
export function createIntegerRules(message: string) {
  return { required: message, pattern: { value: /^\s*\d+\s*$/, message } };
}
