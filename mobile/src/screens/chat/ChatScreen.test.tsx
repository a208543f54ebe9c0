import { FlashList } from '@shopify/flash-list';
import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';

import { buildUser, createDeferred, fakeApi, fakeDevice, fakeSocket, setOnline } from '../../../test';
import { getMessageLabels, renderChat, sendMessage, typeMessage } from '../../../test/chatScreen';
import { acknowledgeLastMessage, getSendRequests } from '../../../test/chatServer';
import { buildMessage, buildThread } from '../../../test/factories/chat';
import { pressButton } from '../../../test/forms';

const ownMessage = buildMessage({ senderId: 'user-1', recipientId: 'courier-1', body: 'Green gate' });

test('each day in the region’s time zone starts with a separator', async () => {
  const times = ['2025-03-03T03:00:00Z', '2025-03-03T16:59:00Z', '2025-03-03T17:00:00Z'];
  fakeApi.state.messages = times.map((sentAt) => buildMessage({ id: sentAt, sentAt }));
  await renderChat();

  expect(await screen.findAllByText(/3 Mar/)).toHaveLength(1);
  expect(screen.getAllByText(/4 Mar/)).toHaveLength(1);
});

test('a message of another thread is not displayed', async () => {
  await renderChat();
  await screen.findByText('No messages yet');

  await fakeSocket.emitFromServer(
    'message:new',
    buildMessage({ id: 'message-2', senderId: 'partner-1', body: 'Other' }),
  );
  await fakeSocket.emitFromServer('message:new', buildMessage());

  await waitFor(() => expect(getMessageLabels()).toEqual(['Budi: I am nearby']));
});

test('a message and a state change that occur while disconnected appear once after reconnecting', async () => {
  await renderChat();
  await screen.findByText('No messages yet');
  await fakeSocket.dropConnection();
  fakeApi.state.messages = [buildMessage()];
  fakeApi.state.threads = [buildThread({ state: 'party_removed' })];

  await fakeSocket.restoreConnection();

  expect(await screen.findByText('One of you is no longer on this order.')).toBeOnTheScreen();
  await waitFor(() => expect(getMessageLabels()).toEqual(['Budi: I am nearby']));
});

test('a history response that predates a live message does not hide it', async () => {
  const staleResponse = createDeferred<{ items: []; nextCursor: null }>();
  fakeApi.setHandler('listMessages', () => staleResponse.promise);
  await renderChat();
  fakeApi.setHandler('listMessages', () => ({ items: [buildMessage()], nextCursor: null }));

  await fakeSocket.emitFromServer('message:new', buildMessage());
  await act(async () => staleResponse.resolve({ items: [], nextCursor: null }));

  expect(await screen.findByText('I am nearby')).toBeOnTheScreen();
});

test('a read receipt changes the tick', async () => {
  fakeApi.state.messages = [ownMessage];
  await renderChat();
  await screen.findByLabelText('Sent');

  await fakeSocket.emitFromServer('message:read', {
    ...ownMessage,
    messageIds: [ownMessage.id],
    readAt: '2025-03-03T03:05:00Z',
  });

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
});

test('received messages are reported as read only in the foreground', async () => {
  fakeApi.state.messages = [buildMessage(), buildMessage({ id: 'message-2', body: 'At the gate' })];
  await renderChat({ beforeRender: () => focusManager.setFocused(false) });
  await screen.findByText('At the gate');
  expect(fakeApi.getRequests('markMessagesRead')).toEqual([]);

  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(fakeApi.getRequests('markMessagesRead')).toMatchObject([{ path: { id: 'message-2' } }]));
});

test('earlier messages load from the next cursor', async () => {
  fakeApi.state.messages = Array.from({ length: 60 }, (_, index) => buildMessage({ id: `message-${index}` }));
  await renderChat();

  await pressButton('Load earlier messages');

  await waitFor(() => expect(screen.queryByText('Load earlier messages')).toBeNull());
  expect(fakeApi.getRequests('listMessages').at(-1)?.query?.cursor).toBe('50');
});

test.each([
  ['awaiting_acceptance', 'It opens as soon as the laundry accepts the order.'],
  ['never_accepted', 'The order ended before it was accepted.'],
  ['expired', 'Chats close 3 days after an order ends.'],
  ['suspended', 'You cannot send messages while your account is suspended.'],
] as const)('the state %s replaces the composer with its explanation', async (state, expectedText) => {
  fakeApi.state.threads = [buildThread({ state })];
  await renderChat();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('cached messages stay visible under the offline banner', async () => {
  fakeApi.state.messages = [ownMessage];
  await renderChat();
  await screen.findByText('Green gate');

  await setOnline(false);

  expect(screen.getByText('You are offline. Messages will send later.')).toBeOnTheScreen();
  expect(getMessageLabels()).toEqual(['You: Green gate']);
});

test('a history request that times out can be retried', async () => {
  fakeApi.failOnce('listMessages', 'timeout');
  await renderChat();

  await pressButton('Try again');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a courier sends a quick reply with one tap', async () => {
  await renderChat({ user: buildUser({ role: 'courier' }) });

  await pressButton('I am at your door');

  expect(getSendRequests()).toMatchObject([{ orderId: 'order-1', body: 'I am at your door' }]);
});

test('a message above 2,000 characters stays in the field beside the limit', async () => {
  await renderChat();

  await sendMessage('a'.repeat(2_001));

  expect(screen.getByText('This message is too long: 2,001 of 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2_001));
});

test('a draft survives a restart', async () => {
  const { adapters } = await renderChat();
  await typeMessage('The gate is');
  await screen.unmountAsync();

  await renderChat({ adapters });

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('The gate is');
});

test('the call button dials the peer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderChat();

  await pressButton('Call Budi');

  expect(openUrl).toHaveBeenCalledWith('tel:+6281200000002');
});

describe('under reduced motion', () => {
  beforeEach(async () => {
    fakeDevice.isMotionReduced = true;
    fakeApi.state.messages = [ownMessage];
    await renderChat();
    await screen.findByText('Green gate');
  });

  test('the list follows new messages without animation', () => {
    const { maintainVisibleContentPosition } = screen.UNSAFE_getByType(FlashList).props;
    expect(maintainVisibleContentPosition.animateAutoScrollToBottom).toBe(false);
  });

  test('the button scrolls to the latest message without animation', async () => {
    await fireEventAsync.scroll(screen.UNSAFE_getByType(FlashList), {
      nativeEvent: { contentOffset: { y: 0 }, contentSize: { height: 3_000 }, layoutMeasurement: { height: 600 } },
    });
    jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();

    await pressButton('Go to the latest message');

    await waitFor(() => expect(ScrollView.prototype.scrollToEnd).toHaveBeenLastCalledWith({ animated: false }));
  });
});

test('a failed history can be retried while a message is queued', async () => {
  fakeApi.state.messages = [buildMessage()];
  fakeApi.failOnce('listMessages', 'timeout');
  await renderChat();
  await screen.findByText('We could not load this');
  await fakeSocket.dropConnection();
  await sendMessage('Green gate');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Budi: I am nearby')).toBeOnTheScreen();
});

test('a delivered message reloads a failed history', async () => {
  fakeApi.state.messages = [buildMessage()];
  fakeApi.failOnce('listMessages', 'timeout');
  await renderChat();
  await screen.findByText('We could not load this');
  await sendMessage('Green gate');

  await acknowledgeLastMessage();

  expect(await screen.findByLabelText('Budi: I am nearby')).toBeOnTheScreen();
});
