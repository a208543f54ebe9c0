import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { buildComplaint } from '../../../test/factories/complaints';
import { pressButton, selectRadio } from '../../../test/forms';
import { ComplaintsScreen } from './ComplaintsScreen';

test('filters by status', async () => {
  fakeApi.state.complaints = [
    buildComplaint(),
    buildComplaint({ id: 'complaint-2', status: 'resolved', description: 'A lost sock' }),
  ];
  await renderScreen(ComplaintsScreen);

  await selectRadio('Resolved');

  expect(await screen.findByText('A lost sock')).toBeOnTheScreen();
  expect(screen.queryByText('Two white shirts came back pink')).toBeNull();
});

test('opens a complaint', async () => {
  fakeApi.state.complaints = [buildComplaint()];
  const { getCurrentRoute } = await renderScreen(ComplaintsScreen);
  await pressButton(/LP-4K7Q/);
  expect(getCurrentRoute()).toMatchObject({ name: 'ComplaintDetail', params: { complaintId: 'complaint-1' } });
});

test('the empty list leads to the orders', async () => {
  const { getCurrentRoute } = await renderScreen(ComplaintsScreen);
  await pressButton('View my orders');
  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Orders' } });
});
