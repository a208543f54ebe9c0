import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { buildFieldError, fillField, pressButton, selectRadio } from '../../../test/forms';
import { useSessionStore } from '../../store/session';
import { SignUpScreen } from './SignUpScreen';

async function renderWithDetails(identifier: string) {
  const result = await renderScreen(SignUpScreen, { user: null });
  await fillField('Your name', 'Budi');
  await fillField('Phone number or e-mail', identifier);
  return result;
}

test('a phone number signs up in one step with the chosen role', async () => {
  await renderWithDetails('081234567890');
  await selectRadio(/courier/);
  await fillField('Password', 'correct horse');

  await pressButton('Create account');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
  expect(fakeApi.getRequests('signUp')[0]?.body).toEqual({
    role: 'courier',
    name: 'Budi',
    identifier: '081234567890',
    password: 'correct horse',
  });
});

test('a phone number needs a password', async () => {
  await renderWithDetails('081234567890');

  await pressButton('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

test('an e-mail address signs up with a code and no password', async () => {
  await renderWithDetails('budi@example.com');
  await pressButton('Continue');

  await fillField('Six-digit code', '004217');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
  expect(fakeApi.getRequests('signUp')[0]?.body).toEqual({
    role: 'customer',
    name: 'Budi',
    identifier: 'budi@example.com',
    oneTimeCode: '004217',
  });
});

test('a mistyped address can be corrected after going back from the code step', async () => {
  await renderWithDetails('bdi@example.com');
  await pressButton('Continue');
  await fillField('Six-digit code', '00');

  await pressButton('Back');
  await fillField('Phone number or e-mail', 'budi@example.com');
  await pressButton('Continue');

  expect(await screen.findByText(/code to budi@example.com/)).toBeOnTheScreen();
});

test('a taken address returns to the details with the message', async () => {
  fakeApi.failOnce('signUp', buildFieldError('identifier', 'Already has an account'));
  await renderWithDetails('budi@example.com');
  await pressButton('Continue');

  await fillField('Six-digit code', '004217');

  expect(await screen.findByText('Already has an account')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Budi');
});
