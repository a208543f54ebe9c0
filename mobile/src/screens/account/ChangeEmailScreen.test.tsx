import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { fillField, pressButton } from '../../../test/forms';
import { ChangeEmailScreen } from './ChangeEmailScreen';

test('sends a code to the new address', async () => {
  const { getCurrentRoute } = await renderScreen(ChangeEmailScreen);
  await fillField('New e-mail', 'new@example.com');

  await pressButton('Send code');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'ConfirmEmail', params: { identifier: 'new@example.com' } }),
  );
});

test('refuses a phone number', async () => {
  await renderScreen(ChangeEmailScreen);
  await fillField('New e-mail', '081234567890');

  await pressButton('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an e-mail address such as name@example.com.');
});
