import { formatPhone } from './formatPhone';

test.each([
  ['+6281234567890', '0812-3456-7890'],
  ['+628123456789', '0812-3456-789'],
  ['+62225550100', '(022) 555-0100'],
  ['+62274555010', '(0274) 55-5010'],
])('formats %s in national notation', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('returns a foreign number unchanged', () => {
  expect(formatPhone('+6591234567')).toBe('+6591234567');
});
