import { parseRupiah } from './parseRupiah';

test.each(['50000', '50.000', '50,000', '50 000', 'Rp 50.000', 'Rp50.000,00', 'rp. 50.000,-', 'IDR 50,000.00'])(
  'parses "%s" as 50000',
  (text) => {
    expect(parseRupiah(text)).toBe(50_000);
  },
);

test('parses several digit groups', () => {
  expect(parseRupiah('5.000.000')).toBe(5_000_000);
});

test.each(['50.000,50', '50,5', '5.0000', '1.000,000', '-50000', '50rb', 'Rp', '', '9'.repeat(20)])(
  'rejects "%s"',
  (text) => {
    expect(parseRupiah(text)).toBeNull();
  },
);
