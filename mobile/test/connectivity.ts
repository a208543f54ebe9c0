import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { fakeApi } from './api/FakeApi';

export async function setOnline(isOnline: boolean): Promise<void> {
  fakeApi.isReachable = isOnline;
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function returnToForeground(): Promise<void> {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}
