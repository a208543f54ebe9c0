import { screen, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, FakeApiError, fakeDevice, renderScreen, setOnline } from '../../../../test';
import { buildPerson } from '../../../../test/factories/account';
import { fillField, pressButton, selectRadio } from '../../../../test/forms';
import type { PersonAction } from '../../../services/api/generated';
import { PersonScreen } from './PersonScreen';

function renderPerson(allowedAction: PersonAction) {
  fakeApi.state.person = buildPerson({ allowedActions: [allowedAction] });
  return renderScreen(PersonScreen, { user: buildUser({ role: 'operator' }), params: { userId: 'courier-1' } });
}

test('approves an application with a note', async () => {
  await renderPerson('decide_application');
  await pressButton('Approve');
  await fillField('Note for the team (optional)', 'Called him');

  await pressButton('Approve application');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Application approved']));
  expect(fakeApi.getRequests('approveApplication')).toMatchObject([
    { path: { id: 'courier-1' }, body: { note: 'Called him' } },
  ]);
});

test('rejects an application with a reason', async () => {
  await renderPerson('decide_application');
  await pressButton('Reject');
  await selectRadio('We could not reach you by phone');

  await pressButton('Reject application');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Application rejected']));
  expect(fakeApi.getRequests('rejectApplication')[0]?.body).toEqual({ note: 'We could not reach you by phone' });
});

test('says so when another operator decided first', async () => {
  await renderPerson('decide_application');
  await pressButton('Approve');
  fakeApi.state.person = buildPerson();
  fakeApi.failOnce('approveApplication', new FakeApiError(409, { message: 'Already decided' }));

  await pressButton('Approve application');

  expect(await screen.findByText('Already decided')).toBeOnTheScreen();
});

test('a suspension shows its reason', async () => {
  await renderPerson('suspend');
  await pressButton('Suspend account');
  await fillField('Reason', 'Abusive messages');

  await pressButton('Suspend');

  expect(await screen.findByText('Abusive messages')).toBeOnTheScreen();
});

test('reinstates an account', async () => {
  await renderPerson('reinstate');
  await pressButton('Reinstate account');

  await pressButton('Reinstate');

  expect(await screen.findByRole('button', { name: 'Suspend account' })).toBeOnTheScreen();
});

test('shows an issued reset code', async () => {
  await renderPerson('issue_reset_code');
  await pressButton('Issue a reset code');

  await pressButton('Issue code');

  expect(await screen.findByText('0 0 4 2 1 7')).toBeOnTheScreen();
});

test.each([
  ['suspend', 'Suspend account'],
  ['reinstate', 'Reinstate account'],
  ['issue_reset_code', 'Issue a reset code'],
] as const)('%s is disabled while offline', async (action, name) => {
  await renderPerson(action);
  await screen.findByRole('button', { name });

  await setOnline(false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('an issued reset code can be dismissed while offline', async () => {
  await renderPerson('issue_reset_code');
  await pressButton('Issue a reset code');
  await pressButton('Issue code');
  await screen.findByText('0 0 4 2 1 7');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
});
