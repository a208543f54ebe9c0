import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { OPERATOR } from '../../../../test/factories/operator';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton, selectRadio } from '../../../../test/forms';
import { AssignCourierScreen } from './AssignCourierScreen';

function renderCouriers() {
  const defaults = { photoUrl: null, vehiclePlate: null, isOnline: true, activeJobCount: 1 };
  const items = [
    { ...defaults, id: 'courier-1', name: 'Budi Santoso' },
    { ...defaults, id: 'courier-2', name: 'Asep Nugraha' },
  ];
  fakeApi.state.orders = [buildOrderInStatus('courier_assigned')];
  fakeApi.setHandler('listAssignableCouriers', () => ({ items, nextCursor: null }));
  return renderScreen(AssignCourierScreen, { user: OPERATOR, params: { orderId: 'order-1' } });
}

test('assigns the chosen courier and returns to the order', async () => {
  const { getCurrentRoute } = await renderCouriers();
  await pressButton(/Asep Nugraha/);

  await pressButton('Assign courier');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests('assignCourier')[0]?.body).toEqual({ courierId: 'courier-2' });
});

test('the current courier cannot be chosen', async () => {
  await renderCouriers();
  await screen.findByText('Budi Santoso');
  expect(screen.queryByRole('button', { name: /Budi Santoso/ })).toBeNull();
});

test('an empty unfiltered list leads back to the order', async () => {
  const { getCurrentRoute } = await renderCouriers();
  await screen.findByText('Budi Santoso');
  fakeApi.setHandler('listAssignableCouriers', () => ({ items: [], nextCursor: null }));
  await selectRadio('All');
  await screen.findByText('Only couriers with an active account are listed.');

  await pressButton('Go back');

  expect(getCurrentRoute().name).toBe('Previous');
});
