import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, fakeSocket, renderScreen } from '../../../../test';
import { setBookingClock } from '../../../../test/bookingScreens';
import { buildOrder, buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton } from '../../../../test/forms';
import { OrderConfirmationScreen } from './OrderConfirmationScreen';

const params = { orderId: 'order-1' };

beforeEach(() => {
  setBookingClock();
  fakeApi.state.orders = [buildOrder({ slotStart: '2027-01-11T03:00:00Z', acceptBy: '2027-01-11T02:25:00Z' })];
});

test('summarizes the order and the time left for the shop to answer', async () => {
  await renderScreen(OrderConfirmationScreen, { params });
  await screen.findByRole('heading', { name: 'Pickup requested' });

  for (const text of ['LP-4K7Q', 'Wash & fold · about 4 kg', 'Today, 10:00–\u206011:00', 'Rp33,000', '15:00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Track order', { name: 'OrderDetail', params }],
  ['Back to Home', { name: 'Tabs', params: { screen: 'Home' } }],
])('"%s" opens %j', async (buttonName, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(OrderConfirmationScreen, { params });

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('opens the order as soon as the shop answers', async () => {
  const { getCurrentRoute } = await renderScreen(OrderConfirmationScreen, { params });
  await screen.findByRole('heading', { name: 'Pickup requested' });

  fakeApi.state.orders = [buildOrderInStatus('accepted')];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'accepted' });

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params }));
});
