import { screen } from '@testing-library/react-native';

import { fakeApi, fakeSocket, renderScreen } from '../../../test';
import { buildCourier } from '../../../test/factories/jobs';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { pressButton, selectRadio } from '../../../test/forms';
import { ActiveJobsScreen } from './ActiveJobsScreen';

function renderActiveJobs() {
  return renderScreen(ActiveJobsScreen, { user: buildCourier() });
}

beforeEach(() => {
  fakeApi.state.orders = [buildOrderInStatus('courier_assigned')];
});

test('opens a job from the card that names its next step', async () => {
  const { getCurrentRoute } = await renderActiveJobs();
  await pressButton(/Head to Rina/);
  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

test('removes a job when the customer cancels', async () => {
  await renderActiveJobs();
  await screen.findByText('Head to Rina');

  fakeApi.state.orders = [buildOrderInStatus('cancelled')];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'cancelled' });

  expect(await screen.findByText('No jobs in progress')).toBeOnTheScreen();
});

test('lists only ended jobs under Finished', async () => {
  fakeApi.state.orders.push(buildOrderInStatus('washing', { id: 'order-2', code: 'LP-2H8C', courier: null }));
  await renderActiveJobs();

  await selectRadio('Finished');

  expect(await screen.findByRole('button', { name: /LP-2H8C/ })).toHaveTextContent(/Dropped off/);
  expect(screen.queryByText(/LP-4K7Q/)).toBeNull();
});

test.each(['picked_up', 'out_for_delivery'] as const)('a job in %s shows no collection time', async (status) => {
  fakeApi.state.orders = [buildOrderInStatus(status)];
  await renderActiveJobs();
  expect(await screen.findByText('Bag collected')).toBeOnTheScreen();
});
