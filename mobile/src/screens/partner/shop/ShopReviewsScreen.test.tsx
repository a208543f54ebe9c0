import { screen } from '@testing-library/react-native';

import { buildUser, fakeApi, renderScreen } from '../../../../test';
import { ShopReviewsScreen } from './ShopReviewsScreen';

test.each([
  ['Sari', 'Sari'],
  [null, 'Deleted account'],
])('a review whose customerName is %s is attributed to %s', async (customerName, expected) => {
  const review = {
    id: 'review-1',
    customerName,
    stars: 5,
    comment: 'Neatly folded.',
    createdAt: '2027-01-04T03:00:00Z',
  };
  fakeApi.setHandler('listPartnerReviews', () => ({ items: [review], nextCursor: null }));

  await renderScreen(ShopReviewsScreen, { user: buildUser({ role: 'partner' }) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
