import { screen } from '@testing-library/react-native';

import { buildUser, renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { ProfileScreen } from './ProfileScreen';

test.each([
  ['customer', /Saved addresses/, 'Addresses'],
  ['customer', /My complaints/, 'Complaints'],
  ['partner', /Problems I reported/, 'Complaints'],
  ['courier', /Vehicle plate/, 'EditProfile'],
  ['operator', /Settings/, 'Settings'],
] as const)('the %s row %s opens %s', async (role, name, routeName) => {
  const { getCurrentRoute } = await renderScreen(ProfileScreen, { user: buildUser({ role }) });

  await pressButton(name);

  expect(getCurrentRoute().name).toBe(routeName);
});

test('only a customer has saved addresses', async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ role: 'courier' }) });

  expect(screen.queryByText('Saved addresses')).not.toBeOnTheScreen();
});

test('asks for a missing phone number', async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ phone: null }) });

  expect(screen.getByText('Add phone number')).toBeOnTheScreen();
});
