import { insertWordJoiners } from './insertWordJoiners';

test('joins an order code and leaves other hyphens unchanged', () => {
  expect(insertWordJoiners('Top-up for LP-4K7Q')).toBe('Top-up for LP-\u20604K7Q');
});
