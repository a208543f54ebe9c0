import { insertWordJoiners } from './insertWordJoiners';

test('joins an order code and leaves other hyphens unchanged', () => {
  expect(insertWordJoiners('Top-up for LP-4K7Q')).toBe('Top-up for LP-\u20604K7Q');
});

test.each([
  ['Today, 10:00–11:00', 'Today, 10:00–\u206011:00'],
  ['Besok, 10.00–11.00', 'Besok, 10.00–\u206011.00'],
])('joins the time range in %s', (text, expected) => {
  expect(insertWordJoiners(text)).toBe(expected);
});

test.each(['LP-4K7Q', '10:00–11:00'])('leaves %s unchanged at the start of a text', (text) => {
  expect(insertWordJoiners(text)).toBe(text);
});
