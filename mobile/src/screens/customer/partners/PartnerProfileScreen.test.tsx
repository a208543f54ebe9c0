import { screen } from '@testing-library/react-native';

import { fakeApi, FakeApiError, renderScreen } from '../../../../test';
import { setBookingClock } from '../../../../test/bookingScreens';
import { buildPartner, buildReview } from '../../../../test/factories/partners';
import { pressButton } from '../../../../test/forms';
import { PartnerProfileScreen } from './PartnerProfileScreen';
import { PartnerReviewsScreen } from './PartnerReviewsScreen';

const params = { partnerId: 'partner-1' };
const FOUR_REVIEWS = ['1', '2', '3', '4'].map((id) => buildReview({ id }));

beforeEach(setBookingClock);

test('shows the rating, distance, fee, prices and opening hours', async () => {
  await renderScreen(PartnerProfileScreen, { params });
  await screen.findByRole('heading', { name: 'Dago Bersih' });

  for (const text of ['4.8', '126 reviews', '2.0 km', 'Rp5,000', 'Rp7,000/kg', 'Rp35,000/pair']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('08:00–21:00')).toHaveLength(7);
});

test.each([
  ['Open 24 hours', true, null],
  ['Open until 21:00', true, '2027-01-11T21:00:00+07:00'],
  ['Open', true, '2027-01-16T00:00:00+07:00'],
  ['Opens tomorrow, 08:00', false, '2027-01-12T08:00:00+07:00'],
  ['Closed', false, null],
])('shows "%s" when isWithinHours is %s and changesAt is %s', async (expectedLabel, isWithinHours, changesAt) => {
  fakeApi.state.partner = buildPartner({ openingStatus: { isWithinHours, changesAt } });
  await renderScreen(PartnerProfileScreen, { params });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a service opens the order form for that service', async () => {
  const { getCurrentRoute } = await renderScreen(PartnerProfileScreen, { params });

  await pressButton(/Shoes/);

  expect(getCurrentRoute()).toEqual({ name: 'NewOrder', params: { partnerId: 'partner-1', serviceId: 'service-2' } });
});

test.each([
  [{ isOpen: false }, 'This laundry is not taking orders right now.'],
  [{ services: [] }, 'This laundry has no services right now.'],
  [{ distanceKm: null, deliveryFee: null }, 'This laundry is too far from your pickup address.'],
])('disables booking with the reason for %j', async (overrides, expectedReason) => {
  fakeApi.state.partner = buildPartner(overrides);
  await renderScreen(PartnerProfileScreen, { params });

  expect(await screen.findByRole('button', { name: 'Book a pickup' })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('shows three reviews and links to the rest', async () => {
  fakeApi.state.reviews = FOUR_REVIEWS;
  const { getCurrentRoute } = await renderScreen(PartnerProfileScreen, { params });
  expect(await screen.findAllByText('Neatly folded.')).toHaveLength(3);

  await pressButton('See all');

  expect(getCurrentRoute()).toEqual({ name: 'PartnerReviews', params });
});

test('the reviews screen lists every review', async () => {
  fakeApi.state.reviews = FOUR_REVIEWS;
  await renderScreen(PartnerReviewsScreen, { params });

  expect(await screen.findAllByText('Neatly folded.')).toHaveLength(4);
});

test('shows the server message for a shop that is no longer listed', async () => {
  const message = 'This laundry is not available on Lipat right now.';
  fakeApi.setHandler('getPartner', () => {
    throw new FakeApiError(404, { message });
  });
  await renderScreen(PartnerProfileScreen, { params });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
