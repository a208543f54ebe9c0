import { parseWeight } from './parseWeight';

test.each([
  ['4,2', 4.2],
  ['4.2', 4.2],
  [' 4.2 ', 4.2],
  ['4,20', 4.2],
  ['4,2 KG', 4.2],
  ['4', 4],
  ['4,', 4],
  [',5', 0.5],
])('parses "%s" as %d kg', (text, expected) => {
  expect(parseWeight(text)).toBe(expected);
});

test.each(['4,25', '4,2,1', '4.2.1', '4 2', '-4', '1e1', 'abc', ',', ''])('rejects "%s"', (text) => {
  expect(parseWeight(text)).toBeNull();
});
