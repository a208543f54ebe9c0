import { waitFor } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { fillField, pressButton } from '../../../test/forms';
import { useSessionStore } from '../../store/session';
import { ResetPasswordScreen } from './ResetPasswordScreen';

test('a code and a new password sign in', async () => {
  await renderScreen(ResetPasswordScreen, { user: null, params: { identifier: 'rina@example.com', resendAt: 0 } });
  await fillField('Six-digit code', '004217');
  await fillField('New password', 'battery staple');

  await pressButton('Save and sign in');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
  expect(fakeApi.getRequests('resetPassword')[0]?.body).toEqual({
    identifier: 'rina@example.com',
    oneTimeCode: '004217',
    newPassword: 'battery staple',
  });
});
