import { insertNoBreakSpaces } from './insertNoBreakSpaces';

test.each([
  ['about 4,2 kg', 'about 4,2\u00A0kg'],
  ['Ready in 3 days', 'Ready in 3\u00A0days'],
])('joins the number and the unit in %s', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});

test('prevents a line from starting with a separator', () => {
  expect(insertNoBreakSpaces('Shoes · Express')).toBe('Shoes\u00A0· Express');
});

test('joins a house number to its prefix only', () => {
  expect(insertNoBreakSpaces('No. 35 Coblong')).toBe('No.\u00A035 Coblong');
});

test.each(['Rp20,000 available', 'by 13:35 at the shop'])('leaves %s unchanged', (text) => {
  expect(insertNoBreakSpaces(text)).toBe(text);
});

test('joins the parts of a vehicle plate', () => {
  expect(insertNoBreakSpaces('Courier D 4821 ABK')).toBe('Courier D\u00A04821\u00A0ABK');
});

test('joins a day to its month', () => {
  expect(insertNoBreakSpaces('Tue, 19 Jan')).toBe('Tue, 19\u00A0Jan');
});
