import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildUser, renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { HelpScreen } from './HelpScreen';

test('an answer names the prices that the server configures', async () => {
  await renderScreen(HelpScreen);

  await pressButton(/How is the price worked out/);

  expect(screen.getByText(/pickup and return from Rp5,000/)).toBeOnTheScreen();
});

test('a courier gets the questions of their role', async () => {
  await renderScreen(HelpScreen, { user: buildUser({ role: 'courier' }) });

  expect(screen.getByText('I entered the wrong weight')).toBeOnTheScreen();
  expect(screen.queryByText('When do I pay?')).not.toBeOnTheScreen();
});

test('the support row opens the mail app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(HelpScreen);

  await pressButton(/E-mail support/);

  expect(openUrl).toHaveBeenCalledWith('mailto:support@example.com');
});
