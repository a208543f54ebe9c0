import { screen, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, fakeDevice, fakeSocket, renderScreen } from '../../../test';
import { buildApplication } from '../../../test/factories/account';
import { pressButton } from '../../../test/forms';
import { AccountStatusScreen } from './AccountStatusScreen';

const applicant = buildUser({ role: 'courier', status: 'pending' });
const suspendedUser = buildUser({ status: 'suspended', statusNote: 'Abusive messages' });

test.each([
  ['vehicle_plate', 'Complete your profile', 'EditProfile'],
  ['shop_location', 'Set up your shop', 'ShopSetup'],
] as const)('a missing %s offers "%s"', async (kind, label, routeName) => {
  fakeApi.state.application = buildApplication({ steps: [{ kind, isDone: false }] });
  const { getCurrentRoute } = await renderScreen(AccountStatusScreen, { user: applicant });

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(routeName);
});

test('a rejection appears with its reason without a refresh', async () => {
  await renderScreen(AccountStatusScreen, { user: applicant });
  await screen.findByText('We are reviewing your application');
  fakeApi.state.user = { ...applicant, statusNote: 'Add your plate' };
  fakeApi.state.application = buildApplication({ status: 'rejected' });

  await fakeSocket.emitFromServer('resource:changed', { resource: 'account' });

  expect(await screen.findByText('Add your plate')).toBeOnTheScreen();
});

test('a resubmitted application is waiting again', async () => {
  fakeApi.state.application = buildApplication({ status: 'rejected' });
  await renderScreen(AccountStatusScreen, { user: applicant });

  await pressButton('Send again');

  expect(await screen.findByText('We are reviewing your application')).toBeOnTheScreen();
});

test('confirms a resubmission with a haptic effect', async () => {
  fakeApi.state.application = buildApplication({ status: 'rejected' });
  await renderScreen(AccountStatusScreen, { user: applicant });
  await pressButton('Send again');
  await waitFor(() => expect(fakeDevice.hapticEffects).toEqual(['success']));
});

test('a suspended user reads the reason', async () => {
  await renderScreen(AccountStatusScreen, { user: suspendedUser });

  expect(screen.getByText('Abusive messages')).toBeOnTheScreen();
});

test.each([
  [/Order history/, 'AccountOrders'],
  [/Wallet/, 'Transactions'],
  [/Withdraw balance/, 'Withdraw'],
])('a suspended user can open %s', async (name, routeName) => {
  fakeApi.setHandler('getWallet', () => ({ balance: 20_000, heldAmount: 0 }));
  const { getCurrentRoute } = await renderScreen(AccountStatusScreen, { user: suspendedUser });

  await pressButton(name);

  expect(getCurrentRoute().name).toBe(routeName);
});
