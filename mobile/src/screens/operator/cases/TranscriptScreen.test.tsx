import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { OPERATOR } from '../../../../test/factories/operator';
import { TranscriptScreen } from './TranscriptScreen';

test('reports an order without messages', async () => {
  fakeApi.setHandler('readTranscript', () => ({ items: [], nextCursor: null }));
  await renderScreen(TranscriptScreen, { user: OPERATOR, params: { orderId: 'order-1', orderCode: 'LP-4K7Q' } });
  expect(await screen.findByText('Nobody wrote a message on this order.')).toBeOnTheScreen();
});
