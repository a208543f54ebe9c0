import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, fakeSocket, setOnline } from '../../../test';
import { getMessageLabels, renderChat, sendMessage } from '../../../test/chatScreen';
import { acknowledgeLastMessage, getSendRequests, refuseLastMessage, storeLastMessage } from '../../../test/chatServer';
import { pressButton } from '../../../test/forms';
import { clearSession } from '../../queries/session';

const getSentBodies = () => getSendRequests().map(({ body }) => body);
const queryRetryButtons = () => screen.queryAllByRole('button', { name: 'failed – retry' });

async function attachPhoto() {
  await pressButton('Add a photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Remove the photo' });
}

afterEach(() => jest.useRealTimers());

test('a message shows "sending" until it is acknowledged', async () => {
  await renderChat();
  await sendMessage(' Hello ');
  expect(screen.getByText('sending')).toBeOnTheScreen();

  await acknowledgeLastMessage();

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(getMessageLabels()).toEqual(['You: Hello']);
});

test('an unacknowledged message fails after 8 seconds', async () => {
  await renderChat();
  await screen.findByText('No messages yet');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await sendMessage('Hello');

  await act(() => jest.advanceTimersByTimeAsync(7_999));
  expect(queryRetryButtons()).toHaveLength(0);
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(queryRetryButtons()).toHaveLength(1);
});

test('a disconnection fails every queued message at once', async () => {
  await renderChat();
  await sendMessage('1');
  await sendMessage('2');

  await fakeSocket.dropConnection();

  expect(queryRetryButtons()).toHaveLength(2);
});

test('a retry after a server error repeats the client id', async () => {
  await renderChat();
  await sendMessage('Hello');
  const [firstRequest] = getSendRequests();
  await refuseLastMessage('internal_error', 'Something went wrong.');

  await pressButton('failed – retry');

  expect(getSendRequests()).toEqual([firstRequest, firstRequest]);
});

test('messages queued offline appear once and in order although an acknowledgement is lost', async () => {
  await renderChat();
  await screen.findByText('No messages yet');
  await setOnline(false);
  for (const body of ['1', '2', '3']) await sendMessage(body);

  await setOnline(true);
  await acknowledgeLastMessage();
  storeLastMessage();
  await fakeSocket.dropConnection();
  await fakeSocket.restoreConnection();
  await acknowledgeLastMessage();
  await acknowledgeLastMessage();

  await waitFor(() => expect(screen.getAllByLabelText('Sent')).toHaveLength(3));
  expect(getSentBodies()).toEqual(['1', '2', '2', '3']);
  expect(fakeApi.state.messages.map(({ body }) => body)).toEqual(['1', '2', '3']);
  expect(getMessageLabels()).toEqual(['You: 1', 'You: 2', 'You: 3']);
});

test('a refused message shows the reason and does not block the next one', async () => {
  await renderChat();
  await sendMessage('1');
  await sendMessage('2');

  await refuseLastMessage('invalid_request', 'This value is not valid.');

  expect(screen.getByText('Not sent. This value is not valid.')).toBeOnTheScreen();
  expect(getSentBodies()).toEqual(['1', '2']);
});

test('a refused message can be deleted', async () => {
  await renderChat();
  await sendMessage('Hello');
  await refuseLastMessage('chat_expired', 'This chat is closed.');

  await pressButton('Delete');

  expect(getMessageLabels()).toEqual([]);
});

test('an unacknowledged message is sent again after a restart', async () => {
  const { adapters } = await renderChat();
  await sendMessage('Hello');
  const [firstRequest] = getSendRequests();
  await screen.unmountAsync();

  await renderChat({ adapters });

  expect(getSendRequests()).toEqual([firstRequest, firstRequest]);
});

test('a message queued before sign-out is neither stored nor sent for the next user', async () => {
  const { adapters } = await renderChat();
  await fakeSocket.dropConnection();
  await sendMessage('Private text');
  await act(async () => clearSession());
  await screen.unmountAsync();

  await renderChat({ adapters, user: buildUser({ id: 'user-2' }) });

  expect(getSendRequests()).toEqual([]);
  expect(await adapters.storage.getItem('lipat.outbox')).not.toContain('Private text');
});

test('a photo queued offline is uploaded and sent with its caption after reconnecting', async () => {
  await renderChat();
  await attachPhoto();
  await setOnline(false);
  await sendMessage('This stain');

  await setOnline(true);

  await waitFor(() => expect(getSendRequests()).toMatchObject([{ body: 'This stain', imageUrl: '/uploads/photo-1' }]));
});

test('a retry does not upload the photo again', async () => {
  await renderChat();
  await attachPhoto();
  await sendMessage('');
  await waitFor(() => expect(getSendRequests()).toHaveLength(1));

  await fakeSocket.dropConnection();
  await fakeSocket.restoreConnection();

  expect(getSendRequests()).toHaveLength(2);
  expect(fakeApi.getRequests('uploadPhoto')).toHaveLength(1);
});
