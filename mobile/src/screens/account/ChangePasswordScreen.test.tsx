import { screen, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, fakeDevice, renderScreen } from '../../../test';
import { buildFieldError, fillField, pressButton } from '../../../test/forms';
import { ChangePasswordScreen } from './ChangePasswordScreen';

test('a wrong current password is shown beside its field', async () => {
  fakeApi.failOnce('changePassword', buildFieldError('currentPassword', 'Not your password'));
  await renderScreen(ChangePasswordScreen);
  await fillField('Current password', 'wrong');
  await fillField('New password', 'battery staple');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Not your password');
});

test('an account without a password sets one without a current password', async () => {
  await renderScreen(ChangePasswordScreen, { user: buildUser({ hasPassword: false }) });
  await fillField('New password', 'battery staple');

  await pressButton('Save');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Password saved']));
});
