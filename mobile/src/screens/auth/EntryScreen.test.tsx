import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { EntryScreen } from './EntryScreen';

test('the first launch shows the welcome, which leads to sign-up', async () => {
  const { getCurrentRoute } = await renderScreen(EntryScreen, { user: null });
  expect(screen.getByText('We pick it up')).toBeOnTheScreen();

  await pressButton('Create an account');

  expect(getCurrentRoute().name).toBe('SignUp');
});

test('a later launch opens on the sign-in form', async () => {
  const { adapters } = await renderScreen(EntryScreen, { user: null });
  await pressButton('Sign in');
  await screen.unmountAsync();

  await renderScreen(EntryScreen, { user: null, adapters });

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});
