import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { buildMessage } from '../../../../test/factories/chat';
import { OPERATOR } from '../../../../test/factories/operator';
import { buildOrder } from '../../../../test/factories/orders';
import { pressButton } from '../../../../test/forms';
import type { TranscriptMessage } from '../../../services/api/generated';
import { TranscriptScreen } from './TranscriptScreen';

function renderTranscript(items: TranscriptMessage[]) {
  fakeApi.state.orders = [buildOrder()];
  fakeApi.setHandler('readTranscript', () => ({ items, nextCursor: null }));
  return renderScreen(TranscriptScreen, { user: OPERATOR, params: { orderId: 'order-1', orderCode: 'LP-4K7Q' } });
}

test('reports an order without messages', async () => {
  await renderTranscript([]);
  expect(await screen.findByText('Nobody wrote a message on this order.')).toBeOnTheScreen();
});

test('an empty transcript leads back to the case', async () => {
  const { getCurrentRoute } = await renderTranscript([]);
  await pressButton('Go back');
  expect(getCurrentRoute().name).toBe('Previous');
});

test('names the shop instead of its owner', async () => {
  const message = buildMessage({ recipientId: 'partner-user-1' });
  await renderTranscript([{ ...message, senderName: 'Rina', senderRole: 'customer', recipientName: 'Wulan' }]);
  expect(await screen.findByText('Rina (Customer) to Dago Bersih')).toBeOnTheScreen();
});
