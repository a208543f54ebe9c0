import { screen, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, renderScreen } from '../../../test';
import { buildFieldError, fillField, pressButton } from '../../../test/forms';
import { EditProfileScreen } from './EditProfileScreen';

test('saves the profile of a courier and goes back', async () => {
  const { getCurrentRoute } = await renderScreen(EditProfileScreen, { user: buildUser({ role: 'courier' }) });
  await fillField('Your name', 'Budi');
  await fillField('Phone number', '0813 1111 2222');
  await fillField('Vehicle plate', 'd4821abk');

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests('updateMe')[0]?.body).toEqual({
    name: 'Budi',
    phone: '0813 1111 2222',
    vehiclePlate: 'd4821abk',
    photoUrl: null,
  });
});

test('saves a new photo', async () => {
  await renderScreen(EditProfileScreen);
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Change photo' });

  await pressButton('Save');

  await waitFor(() => expect(fakeApi.state.user.photoUrl).toBe('/uploads/photo-1'));
});

test('shows a refused phone number beside its field', async () => {
  fakeApi.failOnce('updateMe', buildFieldError('phone', 'Already has an account'));
  await renderScreen(EditProfileScreen);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Already has an account');
});

test('asks before discarding changes', async () => {
  await renderScreen(EditProfileScreen);
  await fillField('Your name', 'Budi');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
