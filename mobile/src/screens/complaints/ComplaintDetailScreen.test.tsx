import { screen } from '@testing-library/react-native';

import { fakeApi, fakeSocket, renderScreen } from '../../../test';
import { buildComplaint } from '../../../test/factories/complaints';
import { ComplaintDetailScreen } from './ComplaintDetailScreen';

const DECIDED_AT = '2025-01-06T04:00:00Z';

test('shows the payout as soon as the claim is approved', async () => {
  fakeApi.state.complaints = [buildComplaint({ status: 'in_review' })];
  await renderScreen(ComplaintDetailScreen, { params: { complaintId: 'complaint-1' } });
  await screen.findByRole('progressbar', { name: 'Step 2 of 3: Review' });

  fakeApi.state.complaints = [buildComplaint({ status: 'resolved', payout: 150_000, decidedAt: DECIDED_AT })];
  await fakeSocket.emitFromServer('resource:changed', { resource: 'complaints' });

  expect(await screen.findByText('+Rp150,000')).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  fakeApi.state.complaints = [
    buildComplaint({ status: 'rejected', resolutionNote: 'The stain is older', decidedAt: DECIDED_AT }),
  ];
  await renderScreen(ComplaintDetailScreen, { params: { complaintId: 'complaint-1' } });
  expect(await screen.findByRole('heading', { name: 'Rejected' })).toBeOnTheScreen();
  expect(screen.getByText('The stain is older')).toBeOnTheScreen();
});
