import { waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

test('sends a code to the prefilled identifier and opens the reset form', async () => {
  const params = { identifier: 'rina@example.com' };
  const { getCurrentRoute } = await renderScreen(ForgotPasswordScreen, { user: null, params });

  await pressButton('Send code');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'ResetPassword', params }));
});
