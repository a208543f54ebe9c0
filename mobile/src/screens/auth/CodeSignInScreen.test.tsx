import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { buildFieldError, fillField, pressButton } from '../../../test/forms';
import { useSessionStore } from '../../store/session';
import { CodeSignInScreen } from './CodeSignInScreen';

function renderCodeScreen(overrides = {}) {
  return renderScreen(CodeSignInScreen, {
    user: null,
    params: { identifier: 'rina@example.com', resendAt: 0, ...overrides },
  });
}

test.each(['004217', '004 217', 'Your Lipat code is 004217. It expires in 10 minutes.'])(
  'pasting "%s" signs in',
  async (text) => {
    await renderCodeScreen();

    await fillField('Six-digit code', text);

    await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
    expect(fakeApi.getRequests('signIn').map(({ body }) => body)).toEqual([
      { identifier: 'rina@example.com', oneTimeCode: '004217' },
    ]);
  },
);

test('a code pasted after a wrong one replaces it', async () => {
  fakeApi.failOnce('signIn', buildFieldError('oneTimeCode', 'Not right'));
  await renderCodeScreen();
  await fillField('Six-digit code', '111111');
  await screen.findByText('Not right');

  await fillField('Six-digit code', '111111004217');

  await waitFor(() => expect(fakeApi.getRequests('signIn')[1]?.body.oneTimeCode).toBe('004217'));
});

test('an incomplete code is not sent', async () => {
  await renderCodeScreen();
  await fillField('Six-digit code', '0042');

  await pressButton('Sign in');

  expect(await screen.findByText('Enter all six digits.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('signIn')).toEqual([]);
});

test('a resend starts the countdown', async () => {
  await renderCodeScreen();

  await pressButton('Send a new code');

  expect(await screen.findByRole('button', { name: /^New code in/ })).toBeDisabled();
});

test('a phone number is told that codes come by e-mail', async () => {
  await renderCodeScreen({ identifier: '0812-3456-7890' });

  expect(screen.getByText(/^Codes come by e-mail, not SMS/)).toBeOnTheScreen();
});

test('the help sheet has the support contacts', async () => {
  await renderCodeScreen();

  await pressButton('No code?');

  expect(await screen.findByText('support@example.com')).toBeOnTheScreen();
});

test.each([
  ['rina@example.com', /check the address for a typo/],
  ['0812-3456-7890', /support can give you a code/],
])('the help sheet for %s matches %s', async (identifier, expectedText) => {
  await renderCodeScreen({ identifier });

  await pressButton('No code?');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
