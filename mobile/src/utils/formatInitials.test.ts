import { formatInitials } from './formatInitials';

test.each([
  ['Budi Santoso', 'BS'],
  ['  rina  ', 'R'],
  ['Ni Luh Putu', 'NL'],
  ['🧺 Laundry', '🧺L'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
