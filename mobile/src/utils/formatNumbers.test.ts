import { i18n } from '../locales';
import { createNumberFormatters } from './formatNumbers';

const english = createNumberFormatters('en', i18n.getFixedT('en'));
const indonesian = createNumberFormatters('id', i18n.getFixedT('id'));

test.each([
  [0, 'Rp0', 'Rp0'],
  [999, 'Rp999', 'Rp999'],
  [34_400, 'Rp34,400', 'Rp34.400'],
  [5_000_000, 'Rp5,000,000', 'Rp5.000.000'],
])('formats %d rupiah as %s in English and %s in Indonesian', (amount, expectedEnglish, expectedIndonesian) => {
  expect(english.formatRupiah(amount)).toBe(expectedEnglish);
  expect(indonesian.formatRupiah(amount)).toBe(expectedIndonesian);
});

test.each([
  [12_000, '+Rp12,000'],
  [-42_000, '−Rp42,000'],
  [0, 'Rp0'],
])('formats the signed amount %d as %s', (amount, expected) => {
  expect(english.formatSignedRupiah(amount)).toBe(expected);
});

test('uses the decimal separator of the language', () => {
  expect(english.formatWeight(4.2)).toBe('4.2 kg');
  expect(indonesian.formatWeight(4.2)).toBe('4,2 kg');
});

test('keeps the decimal digit of a whole distance', () => {
  expect(english.formatDistance(2)).toBe('2.0 km');
});

test('rounds a rating half up', () => {
  expect(english.formatRating(4.35)).toBe('4.4');
});

test.each([
  [4, 'wash_fold', 'kg', '4 kg'],
  [4.2, 'wash_fold', 'kg', '4.2 kg'],
  [1, 'bedding', 'item', '1 item'],
  [2, 'shoes', 'item', '2 pairs'],
] as const)('formats a quantity of %d for %s per %s as "%s"', (quantity, kind, unit, expected) => {
  expect(english.formatQuantity(quantity, { kind, unit })).toBe(expected);
});
