import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { buildMessage, buildThread } from '../../../test/factories/chat';
import { pressButton } from '../../../test/forms';
import { ChatThreadsScreen } from './ChatThreadsScreen';

const params = { orderId: 'order-1' };

test.each([
  ['Budi, Courier, No messages yet', buildThread()],
  ['Budi, Courier, Chat is not open yet', buildThread({ state: 'awaiting_acceptance' })],
  ['Budi, Courier, I am nearby, 2 new', buildThread({ lastMessage: buildMessage(), unreadCount: 2 })],
  ['Budi, Courier, You: Photo', buildThread({ lastMessage: buildMessage({ senderId: 'user-1', body: '' }) })],
])('a thread is summarized as "%s"', async (expectedName, thread) => {
  fakeApi.state.threads = [thread];
  await renderScreen(ChatThreadsScreen, { params });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('a row opens its thread', async () => {
  const { getCurrentRoute } = await renderScreen(ChatThreadsScreen, { params });

  await pressButton(/Budi/);

  expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { orderId: 'order-1', recipientId: 'courier-1' } });
});
