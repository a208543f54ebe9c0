import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildUser, fakeApi, fakeDevice, fakeSocket, renderScreen } from '../../../../test';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton, selectRadio } from '../../../../test/forms';
import { Button } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { storeOrder } from '../../../queries/orders';
import type { OrderResponse } from '../../../services/api/generated';
import { ShopOrderScreen } from './ShopOrderScreen';

function renderOrder(order: OrderResponse) {
  fakeApi.state.orders = [order];
  return renderScreen(ShopOrderScreen, { user: buildUser({ role: 'partner' }), params: { orderId: order.id } });
}

async function submitGarmentCount(text: string): Promise<void> {
  await pressButton('Count pieces');
  await userEvent.paste(screen.getByLabelText('Number of pieces'), text);
  await pressButton('Save');
}

test.each([
  ['accepted', 'Finding a courier', 'A courier will bring the bag to your shop'],
  ['courier_assigned', 'Pickup is set', 'Budi will bring the bag to your shop'],
  ['ready', 'Ready to go', 'We are finding a courier to collect it'],
  ['out_for_delivery', 'On its way back', 'Budi is taking it to Rina'],
] as const)('an order in status %s describes its next step', async (status, title, message) => {
  await renderOrder(buildOrderInStatus(status));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['unpaid', 'Waiting for payment'],
  ['paid', 'On the way in'],
] as const)('a picked-up order in payment state %s has the title "%s"', async (state, title) => {
  await renderOrder(buildOrderInStatus('picked_up', { payment: { state } }));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a ready order has no deadline', async () => {
  await renderOrder(buildOrderInStatus('ready'));

  expect(await screen.findByText('Your earnings')).toBeOnTheScreen();
  expect(screen.queryByText('Ready by')).toBeNull();
});

test('a garment count that differs from the pickup count is flagged', async () => {
  await renderOrder(buildOrderInStatus('at_partner'));

  await submitGarmentCount(' 17 ');

  expect(await screen.findByText('The two counts differ. We have told the customer.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('countGarments')[0]?.body).toEqual({ garmentCount: 17 });
});

test('a fractional garment count is refused beside the field', async () => {
  await renderOrder(buildOrderInStatus('at_partner'));

  await submitGarmentCount('1,5');

  expect(await screen.findByText('Enter a whole number, such as 18.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('countGarments')).toEqual([]);
});

test('an accepted order is cancelled with a reason', async () => {
  await renderOrder(buildOrderInStatus('accepted'));

  await pressButton(/Cancel this order/);
  await selectRadio('A machine is out of order');
  await pressButton('Cancel order');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['LP-4K7Q cancelled']));
  expect(fakeApi.getRequests('cancelOrder')[0]?.body).toEqual({ reason: 'A machine is out of order' });
});

test('an order at the shop offers its next step and no cancellation', async () => {
  await renderOrder(buildOrderInStatus('washing'));

  expect(await screen.findByRole('button', { name: 'Mark ready' })).toBeOnTheScreen();
  expect(screen.queryByText('Cancel this order')).toBeNull();
});

test('a delivered order shows its return and its earning instead of a deadline', async () => {
  await renderOrder(buildOrderInStatus('delivered'));

  expect(await screen.findByText(/12:00$/)).toBeOnTheScreen();
  expect(screen.getByText('You earned')).toBeOnTheScreen();
  expect(screen.queryByText('Ready by')).toBeNull();
});

test('opens the problem report for the order', async () => {
  const { getCurrentRoute } = await renderOrder(buildOrderInStatus('washing', { allowedActions: ['report_problem'] }));

  await pressButton(/Report a problem/);

  expect(getCurrentRoute()).toMatchObject({ name: 'ReportProblem', params: { orderId: 'order-1' } });
});

test('an open cancellation sheet does not carry over to another order', async () => {
  function ScreenWithLink(props: ScreenProps<'OrderDetail'>) {
    return (
      <>
        <ShopOrderScreen {...props} />
        <Button label="Open link" onPress={() => props.navigation.setParams({ orderId: 'order-2' })} />
      </>
    );
  }
  const otherOrder = buildOrderInStatus('accepted', { id: 'order-2', code: 'LP-9X2M' });
  fakeApi.state.orders = [buildOrderInStatus('accepted'), otherOrder];
  await renderScreen(ScreenWithLink, {
    user: buildUser({ role: 'partner' }),
    params: { orderId: 'order-1' },
    beforeRender: () => storeOrder(otherOrder),
  });
  await pressButton(/Cancel this order/);

  await pressButton('Open link');

  expect(await screen.findByRole('heading', { name: 'LP-9X2M' })).toBeOnTheScreen();
  expect(screen.queryByText('Cancel LP-9X2M?')).toBeNull();
});

test('an expired request addresses the partner in the second person', async () => {
  await renderOrder(buildOrderInStatus('declined', { closeReason: 'partner_timeout' }));

  expect(await screen.findByText('You did not answer in time, so it was declined automatically.')).toBeOnTheScreen();
});

test('announces a status that arrives by socket', async () => {
  await renderOrder(buildOrderInStatus('washing'));
  await screen.findByLabelText('Step 3 of 5: Cleaning');

  fakeApi.state.orders = [buildOrderInStatus('ready')];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'ready' });

  await screen.findByText('Ready to go');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Ready to go. We are finding a courier to collect it',
  );
});
