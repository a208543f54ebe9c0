import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, FakeApiError, fakeDevice, renderScreen, setOnline } from '../../../test';
import { buildFieldError, fillField, pressButton } from '../../../test/forms';
import { useSessionStore } from '../../store/session';
import { SignInScreen } from './SignInScreen';

async function renderWithIdentifier() {
  const result = await renderScreen(SignInScreen, { user: null });
  await fillField('Phone number or e-mail', '0812-3456-7890');
  return result;
}

test('signs in with a password', async () => {
  await renderWithIdentifier();
  await fillField('Password', 'correct horse');

  await pressButton('Sign in');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
  expect(fakeApi.getRequests('signIn')[0]?.body).toEqual({ identifier: '0812-3456-7890', password: 'correct horse' });
});

test.each(['Sign in', 'Send me a one-time code'])('"%s" is disabled while offline', async (name) => {
  await renderWithIdentifier();

  await setOnline(false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText(/Reconnect to continue/)).toBeOnTheScreen();
});

test('a refusal shows the server message and keeps the input', async () => {
  fakeApi.failOnce('signIn', buildFieldError('password', 'Not right'));
  await renderWithIdentifier();
  await fillField('Password', 'wrong');

  await pressButton('Sign in');

  expect(await screen.findByText('Not right')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number or e-mail')).toHaveDisplayValue('0812-3456-7890');
});

test('a code needs the identifier but not the password', async () => {
  await renderScreen(SignInScreen, { user: null });

  await pressButton('Send me a one-time code');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your phone number or e-mail.');
});

test('a sent code opens the code screen', async () => {
  const { getCurrentRoute } = await renderWithIdentifier();

  await pressButton('Send me a one-time code');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'CodeSignIn', params: { identifier: '0812-3456-7890' } }),
  );
});

test('a request within the resend interval opens the code screen for the earlier code', async () => {
  fakeApi.failOnce('sendCode', new FakeApiError(429, { code: 'code_already_sent', message: 'Wait' }));
  const { getCurrentRoute } = await renderWithIdentifier();

  await pressButton('Send me a one-time code');

  await waitFor(() => expect(getCurrentRoute().name).toBe('CodeSignIn'));
});

test('a mail outage is reported on the sign-in form', async () => {
  fakeApi.failOnce('sendCode', new FakeApiError(503, { code: 'mail_unavailable', message: 'Could not send' }));
  const { getCurrentRoute } = await renderWithIdentifier();

  await pressButton('Send me a one-time code');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Could not send']));
  expect(getCurrentRoute().name).toBe('Subject');
});

test('the forgotten password link carries the identifier', async () => {
  const { getCurrentRoute } = await renderWithIdentifier();

  await pressButton('Forgot password?');

  expect(getCurrentRoute()).toEqual({ name: 'ForgotPassword', params: { identifier: '0812-3456-7890' } });
});
