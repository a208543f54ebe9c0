import { screen, userEvent } from '@testing-library/react-native';

import { buildUser, renderScreen } from '../../../test';
import { TransactionsScreen } from './TransactionsScreen';

test('lets a suspended user start a withdrawal', async () => {
  const { getCurrentRoute } = await renderScreen(TransactionsScreen, { user: buildUser({ status: 'suspended' }) });
  await userEvent.press(await screen.findByRole('button', { name: 'Withdraw' }));
  expect(getCurrentRoute().name).toBe('Withdraw');
});
