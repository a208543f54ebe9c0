import { waitFor } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { fillField, pressButton } from '../../../test/forms';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';

test('saves the address with its code and the current password', async () => {
  const { getCurrentRoute } = await renderScreen(ConfirmEmailScreen, {
    params: { identifier: 'new@example.com', resendAt: 0 },
  });
  await fillField('Six-digit code', '004217');
  await fillField('Current password', 'correct horse');

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests('changeEmail')[0]?.body).toEqual({
    email: 'new@example.com',
    oneTimeCode: '004217',
    currentPassword: 'correct horse',
  });
});
