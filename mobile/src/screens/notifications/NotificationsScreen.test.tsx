import { screen, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, renderScreen, setOnline } from '../../../test';
import { buildNotification } from '../../../test/factories/notifications';
import { pressButton } from '../../../test/forms';
import { NotificationsScreen } from './NotificationsScreen';

test('the empty state offers a customer a booking', async () => {
  const { getCurrentRoute } = await renderScreen(NotificationsScreen);

  await pressButton('Book a pickup');

  expect(getCurrentRoute().name).toBe('ComparePartners');
});

test('the empty state offers a courier no booking', async () => {
  await renderScreen(NotificationsScreen, { user: buildUser({ role: 'courier' }) });

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book a pickup' })).toBeNull();
});

test.each([
  [{}, { name: 'OrderDetail', params: { orderId: 'order-1' } }],
  [{ senderId: 'courier-1' }, { name: 'Chat', params: { orderId: 'order-1', recipientId: 'courier-1' } }],
  [{ transactionId: 'topup-1' }, { name: 'TransactionDetail', params: { transactionId: 'topup-1' } }],
  [{ complaintId: 'complaint-1' }, { name: 'ComplaintDetail', params: { complaintId: 'complaint-1' } }],
  [{ orderId: null }, { name: 'Subject' }],
])('a notification with %j leads to %j', async (overrides, expectedRoute) => {
  fakeApi.state.notifications = [buildNotification({ ...overrides, read: true })];
  const { getCurrentRoute } = await renderScreen(NotificationsScreen);

  await pressButton(/Your laundry is ready/);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

describe('with two unread notifications', () => {
  beforeEach(async () => {
    fakeApi.state.notifications = [
      buildNotification(),
      buildNotification({ id: 'notification-2', title: 'Top-up received' }),
    ];
    await renderScreen(NotificationsScreen);
    await screen.findByText('Top-up received');
  });

  test('opening one marks only that one as read', async () => {
    await pressButton(/^Unread: Top-up received/);

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
    expect(fakeApi.state.notifications.map(({ read }) => read)).toEqual([false, true]);
  });

  test('"Mark all as read" clears both', async () => {
    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/)).toHaveLength(0));
  });

  test('"Mark all as read" is disabled offline', async () => {
    await screen.findByRole('button', { name: 'Mark all as read' });

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Mark all as read' })).toBeDisabled();
  });
});
