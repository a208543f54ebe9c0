import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { OPERATOR } from '../../../../test/factories/operator';
import { pressButton } from '../../../../test/forms';
import { TranscriptScreen } from './TranscriptScreen';

function renderEmptyTranscript() {
  fakeApi.setHandler('readTranscript', () => ({ items: [], nextCursor: null }));
  return renderScreen(TranscriptScreen, { user: OPERATOR, params: { orderId: 'order-1', orderCode: 'LP-4K7Q' } });
}

test('reports an order without messages', async () => {
  await renderEmptyTranscript();
  expect(await screen.findByText('Nobody wrote a message on this order.')).toBeOnTheScreen();
});

test('an empty transcript leads back to the case', async () => {
  const { getCurrentRoute } = await renderEmptyTranscript();
  await pressButton('Go back');
  expect(getCurrentRoute().name).toBe('Previous');
});
