import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, fakeDevice, fakeSocket, renderScreen } from '../../../test';
import { buildNotification } from '../../../test/factories/notifications';
import { clearSession } from '../../queries/session';
import type { NotificationResponse } from '../../services/api/generated';
import { NotificationBell } from './NotificationBell';
import { useNotificationAlerts } from './useNotificationAlerts';

// The Jest preset resolves every asset to the same module id.
jest.mock('../../../assets/sounds/default.wav', () => 'default.wav');
jest.mock('../../../assets/sounds/chime.wav', () => 'chime.wav');
jest.mock('../../../assets/sounds/bell.wav', () => 'bell.wav');

function BellWithAlerts() {
  useNotificationAlerts();
  return <NotificationBell />;
}

async function renderWithGateway() {
  const handlers = new Set<(notification: NotificationResponse) => void>();
  const pushGateway = {
    register: jest.fn(async () => {}),
    unregister: jest.fn(async () => {}),
    onReceive(handler: (notification: NotificationResponse) => void) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
  const { adapters } = await renderScreen(BellWithAlerts, { adapters: { pushGateway } });
  const pushNotification = () => act(async () => handlers.forEach((handler) => handler(buildNotification())));
  return { pushGateway, pushNotification, playSound: adapters.playSound };
}

test.each([
  ['default', ['default.wav', 'default.wav']],
  ['chime', ['chime.wav', 'chime.wav']],
  ['bell', ['bell.wav', 'bell.wav']],
  ['silent', []],
] as const)('two notifications with the sound %s show two toasts and play %j', async (notifSound, expectedSounds) => {
  const { adapters } = await renderScreen(BellWithAlerts, { user: buildUser({ notifSound }) });

  await fakeSocket.emitFromServer('notification:new', buildNotification({ id: 'notification-1', title: 'First' }));
  await fakeSocket.emitFromServer('notification:new', buildNotification({ id: 'notification-2', title: 'Second' }));

  expect(fakeDevice.toastMessages).toEqual(['First', 'Second']);
  expect(jest.mocked(adapters.playSound).mock.calls.flat()).toEqual(expectedSounds);
});

test('a notification updates the count on the bell', async () => {
  await renderScreen(BellWithAlerts);
  fakeApi.state.notifications = [buildNotification()];

  await fakeSocket.emitFromServer('notification:new', buildNotification());

  expect(await screen.findByRole('button', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
});

test('the gateway is registered with the session token', async () => {
  const { pushGateway } = await renderWithGateway();

  expect(pushGateway.register.mock.calls).toEqual([['token-user-1']]);
});

test('a notification from the gateway alone is shown', async () => {
  const { pushNotification } = await renderWithGateway();

  await pushNotification();

  expect(fakeDevice.toastMessages).toEqual(['Your laundry is ready']);
});

test('a notification from both the gateway and the socket shows and sounds once', async () => {
  const { pushNotification, playSound } = await renderWithGateway();

  await pushNotification();
  await fakeSocket.emitFromServer('notification:new', buildNotification());

  expect(fakeDevice.toastMessages).toEqual(['Your laundry is ready']);
  expect(playSound).toHaveBeenCalledTimes(1);
});

test('sign-out unregisters the gateway and stops sounds', async () => {
  const { pushGateway, pushNotification, playSound } = await renderWithGateway();

  await act(async () => clearSession());
  await pushNotification();
  await fakeSocket.emitFromServer('notification:new', buildNotification());

  expect(pushGateway.unregister).toHaveBeenCalledTimes(1);
  expect(playSound).not.toHaveBeenCalled();
});

test('suspension unregisters the gateway and stops sounds', async () => {
  const { pushGateway, pushNotification, playSound } = await renderWithGateway();
  fakeApi.state.user = buildUser({ status: 'suspended' });

  await fakeSocket.emitFromServer('resource:changed', { resource: 'account' });
  await waitFor(() => expect(pushGateway.unregister).toHaveBeenCalledTimes(1));
  await pushNotification();

  expect(playSound).not.toHaveBeenCalled();
});
