import { buildUser, renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { TransactionsScreen } from './TransactionsScreen';

test('lets a suspended user start a withdrawal', async () => {
  const { getCurrentRoute } = await renderScreen(TransactionsScreen, { user: buildUser({ status: 'suspended' }) });
  await pressButton('Withdraw');
  expect(getCurrentRoute().name).toBe('Withdraw');
});
