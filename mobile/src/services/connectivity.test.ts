import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState, type AppStateStatus } from 'react-native';

import { observeConnectivity } from './connectivity';

const getSpy = jest.spyOn(axios, 'get');

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

async function emitNetworkState(state: { isConnected: boolean | null; isInternetReachable?: boolean }) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  getSpy.mockResolvedValue({});
  observeConnectivity('https://api.test');
});

afterEach(() => jest.useRealTimers());

test('is offline without a network, and sends no probe', async () => {
  await emitNetworkState({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
  expect(getSpy).not.toHaveBeenCalled();
});

test('is online while the network state is unknown', async () => {
  await emitNetworkState({ isConnected: null });
  expect(onlineManager.isOnline()).toBe(true);
});

test('is offline when the API is down, although Android reports internet access', async () => {
  getSpy.mockRejectedValue(new Error('Network Error'));
  await emitNetworkState({ isConnected: true, isInternetReachable: true });
  expect(onlineManager.isOnline()).toBe(false);
});

test('is online when the API answers, although Android reports no internet access', async () => {
  await emitNetworkState({ isConnected: false });
  await emitNetworkState({ isConnected: true, isInternetReachable: false });
  expect(onlineManager.isOnline()).toBe(true);
  expect(getSpy.mock.calls).toEqual([['https://api.test/health', { timeout: 15_000 }]]);
});

test('checks again 5 s after a failed probe', async () => {
  getSpy.mockRejectedValue(new Error('Network Error'));
  await emitNetworkState({ isConnected: true });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('checks again on return to the foreground', () => {
  emitAppState('background');
  emitAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('queries lose focus in the background', () => {
  emitAppState('background');
  expect(focusManager.isFocused()).toBe(false);
});
