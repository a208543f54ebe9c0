import { screen } from '@testing-library/react-native';

import { fakeApi, fakeSocket, renderScreen } from '../../../test';
import { buildMessage, buildThread } from '../../../test/factories/chat';
import { pressButton } from '../../../test/forms';
import { useChatSync } from '../../hooks/useChatSync';
import { ChatButton } from './ChatButton';

function ChatButtons() {
  useChatSync();
  return (
    <>
      <ChatButton orderId="order-1" />
      <ChatButton orderId="order-1" recipientId="courier-1" recipientName="Budi" />
    </>
  );
}

test('one request gives the unread counts of an order and of a thread', async () => {
  const thread = buildThread({ unreadCount: 2 });
  fakeApi.state.threads = [
    thread,
    { ...thread, peer: { ...thread.peer, id: 'partner-1' } },
    { ...thread, orderId: 'order-2' },
  ];
  await renderScreen(ChatButtons);

  expect(await screen.findByRole('button', { name: 'Chat, 4 new' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Chat with Budi, 2 new' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('countUnreadMessages')).toHaveLength(1);
});

test('an incoming message updates the badge', async () => {
  await renderScreen(ChatButtons);
  fakeApi.state.threads = [buildThread({ unreadCount: 1 })];

  await fakeSocket.emitFromServer('message:new', buildMessage());

  expect(await screen.findByRole('button', { name: 'Chat with Budi, 1 new' })).toBeOnTheScreen();
});

test.each([
  ['Chat', { name: 'ChatThreads', params: { orderId: 'order-1' } }],
  ['Chat with Budi', { name: 'Chat', params: { orderId: 'order-1', recipientId: 'courier-1' } }],
])('"%s" opens %j', async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(ChatButtons);

  await pressButton(name);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});
