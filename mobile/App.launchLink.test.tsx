import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { signOut, startSession } from './src/queries/session';
import { buildUser } from './test';
import { renderApp } from './test/renderApp';

jest.mock('./src/navigation/groups/auth', () => require('./test/mocks/navigation'));
jest.mock('./src/navigation/roles/customer', () => require('./test/mocks/navigation'));
jest.mock('./src/screens/account/AccountStatusScreen', () => require('./test/mocks/navigation'));
jest.mock('./src/navigation/roles/partner', () => ({}));
jest.mock('./src/navigation/roles/courier', () => ({}));
jest.mock('./src/navigation/roles/operator', () => ({}));
jest.mock('./src/navigation/SessionEffects', () => ({ SessionEffects: () => null }));

test('the order link that launched the app opens in the first session only', async () => {
  const user = buildUser({ name: 'Rina' });
  jest.mocked(Linking.getInitialURL).mockResolvedValue('lipat://orders/order-7');
  await renderApp({ user });
  expect(await screen.findByRole('button', { name: 'Close order-7' })).toBeOnTheScreen();

  await act(async () => signOut());
  await act(async () => startSession({ accessToken: 'token-2', user }));

  expect(await screen.findByText('Signed in as Rina')).toBeOnTheScreen();
});

test('opens the launch link of a new Android activity in the same process', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const adapters = await renderApp({ user: buildUser({ name: 'Rina' }) });
  await screen.findByText('Signed in as Rina');
  await screen.unmountAsync();

  jest.mocked(Linking.getInitialURL).mockResolvedValue('lipat://orders/order-8');
  await renderApp({ adapters });

  expect(await screen.findByRole('button', { name: 'Close order-8' })).toBeOnTheScreen();
});
