import { insertEmailBreaks } from './insertEmailBreaks';

test('allows a line break between the local part and the domain', () => {
  expect(insertEmailBreaks('Sent to rina@example.com')).toBe('Sent to rina\u200B@example.com');
});

test('leaves an @ that starts a word unchanged', () => {
  expect(insertEmailBreaks('Follow @lipat')).toBe('Follow @lipat');
});
