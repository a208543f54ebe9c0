import { screen } from '@testing-library/react-native';

import { buildUser, renderScreen } from '../../../test';
import { buildOrderEvent, buildOrderInStatus } from '../../../test/factories/orders';
import { pressButton } from '../../../test/forms';
import type { OrderEventResponse, Role } from '../../services/api/generated';
import { OrderTimeline } from './OrderTimeline';

function renderEvents(events: Partial<OrderEventResponse>[], role: Role = 'customer') {
  const order = buildOrderInStatus('delivered', { events: events.map(buildOrderEvent) });
  return renderScreen(() => <OrderTimeline order={order} />, { user: buildUser({ role }) });
}

test('lists the newest event first', async () => {
  await renderEvents([{ kind: 'requested' }, { kind: 'accepted' }]);

  const titles = screen.getAllByText(/^(Order placed|Accepted)$/);

  expect(titles.map(({ children }) => children[0])).toEqual(['Accepted', 'Order placed']);
});

test.each<[string, Partial<OrderEventResponse>]>([
  ['5.0 kg · 21 pieces · Budi', { kind: 'weighed', weightKg: 5, garmentCount: 21, courierName: 'Budi' }],
  ['Pieces counted: 18 of 18', { kind: 'garments_counted', garmentCount: 18 }],
  ['17 at the laundry, 18 at pickup', { kind: 'garments_counted', garmentCount: 17 }],
  ['Budi took the return', { kind: 'courier_assigned', status: 'ready', courierName: 'Budi' }],
  ['Nobody at home', { kind: 'delivery_failed', reason: 'Nobody at home' }],
  ['Received by Pak Dadang', { kind: 'delivered', recipientName: 'Pak Dadang' }],
  ['Confirmed with the delivery code', { kind: 'delivered' }],
])('shows the evidence "%s"', async (expectedText, event) => {
  await renderEvents([event]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('does not infer a delivery by code for a role that cannot read the proof', async () => {
  await renderEvents([{ kind: 'delivered' }], 'partner');

  expect(screen.getByText('Delivered')).toBeOnTheScreen();
  expect(screen.queryByText('Confirmed with the delivery code')).not.toBeOnTheScreen();
});

test("opens an event's photo in the viewer", async () => {
  const { getCurrentRoute } = await renderEvents([{ kind: 'weighed', weightKg: 4.2, photoUrl: '/uploads/scale-1' }]);

  await pressButton('View the photo taken at 09:41');

  expect(getCurrentRoute()).toEqual({ name: 'PhotoViewer', params: { url: '/uploads/scale-1' } });
});
