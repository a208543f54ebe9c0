import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildUser, fakeApi, fakeDevice, renderScreen } from '../../../test';
import { buildClaimEligibility } from '../../../test/factories/complaints';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { buildFieldError, fillField, pressButton, selectRadio } from '../../../test/forms';
import { NewComplaintScreen } from './NewComplaintScreen';

function renderForm({ insured = true, user = buildUser() } = {}) {
  fakeApi.state.orders = [buildOrderInStatus('delivered', { insured })];
  return renderScreen(NewComplaintScreen, { user, params: { orderId: 'order-1' } });
}

function findClaimSwitch() {
  return screen.findByRole('switch', { name: /Insurance claim/ });
}

async function describeDamage() {
  await selectRadio('Damage');
  await fillField('What happened?', 'A torn sleeve');
}

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
}

test('sends a claim with its photo and opens it', async () => {
  const { getCurrentRoute } = await renderForm();
  await describeDamage();
  await userEvent.press(await findClaimSwitch());
  await takePhoto();
  await screen.findByRole('button', { name: 'View photo 1' });

  await pressButton('Send claim');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'ComplaintDetail', params: { complaintId: 'complaint-1' } }),
  );
  expect(fakeApi.getRequests('createComplaint')[0]?.body).toEqual({
    orderId: 'order-1',
    category: 'damage',
    description: 'A torn sleeve',
    photoUrls: ['/uploads/photo-1'],
    isClaim: true,
  });
});

test('shows the payout limit and the time left', async () => {
  fakeApi.state.claimEligibility = buildClaimEligibility({
    deadline: new Date(Date.now() + 23.5 * 3_600_000).toISOString(),
  });
  await renderForm();
  expect(await screen.findByText('Rp294,000')).toBeOnTheScreen();
  expect(screen.getByText('23 h')).toBeOnTheScreen();
});

test('says why a category cannot be claimed', async () => {
  await renderForm();
  await selectRadio('Late');
  expect(await findClaimSwitch()).toBeDisabled();
  expect(screen.getByText('Insurance covers damage and loss only.')).toBeOnTheScreen();
});

test('offers no claim on an uninsured order', async () => {
  await renderForm({ insured: false });
  await describeDamage();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('names each missing field', async () => {
  await renderForm();
  await pressButton('Send complaint');
  expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us what happened.')).toBeOnTheScreen();
});

test('shows a refusal of the photos beside them', async () => {
  fakeApi.failOnce('createComplaint', buildFieldError('photoUrls', 'Add at least one photo of the damage.'));
  await renderForm();
  await describeDamage();
  await userEvent.press(await findClaimSwitch());

  await pressButton('Send claim');

  expect(await screen.findByText('Add at least one photo of the damage.')).toBeOnTheScreen();
});

test('a failed upload blocks sending and keeps the text until its retry', async () => {
  fakeApi.failOnce('uploadPhoto', 'timeout');
  await renderForm();
  await describeDamage();
  await takePhoto();
  expect(await screen.findByRole('button', { name: 'Send complaint' })).toBeDisabled();

  await pressButton('Retry upload of photo 1');
  await screen.findByRole('button', { name: 'View photo 1' });
  await pressButton('Send complaint');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Complaint sent']));
  expect(fakeApi.state.complaints).toMatchObject([{ description: 'A torn sleeve', photoUrls: ['/uploads/photo-1'] }]);
});

test('a retry after a timeout repeats the idempotency key', async () => {
  fakeApi.failOnce('createComplaint', 'timeout');
  await renderForm();
  await describeDamage();
  await pressButton('Send complaint');
  await waitFor(() => expect(fakeDevice.toastMessages).toHaveLength(1));

  await pressButton('Send complaint');

  await waitFor(() => expect(fakeDevice.toastMessages).toContain('Complaint sent'));
  const keys = fakeApi.getRequests('createComplaint').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a courier sends a problem report', async () => {
  await renderForm({ user: buildUser({ id: 'courier-1', role: 'courier' }) });
  await describeDamage();

  await pressButton('Send report');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Report sent']));
  expect(fakeApi.state.complaints).toMatchObject([{ kind: 'problem_report', description: 'A torn sleeve' }]);
});

test('scrolls to a missing category without animation under reduced motion', async () => {
  fakeDevice.isMotionReduced = true;
  await renderForm();

  await pressButton(/^Send/);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
});
