import { focusManager, onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { useIncomingOrderAlarm } from './useIncomingOrderAlarm';

const mockPlaySound = jest.fn();

jest.mock('../../../hooks/useNotificationSound', () => ({ useNotificationSound: () => mockPlaySound }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('repeats the sound every 8 seconds until the orders are answered', () => {
  const { rerender } = renderHook(useIncomingOrderAlarm, { initialProps: true });

  jest.advanceTimersByTime(24_000);
  rerender(false);
  jest.advanceTimersByTime(24_000);

  expect(mockPlaySound).toHaveBeenCalledTimes(3);
});

test.each([
  ['offline', () => onlineManager.setOnline(false)],
  ['in the background', () => focusManager.setFocused(false)],
])('is silent while %s', (_name, enterState) => {
  renderHook(useIncomingOrderAlarm, { initialProps: true });

  enterState();
  jest.advanceTimersByTime(24_000);

  expect(mockPlaySound).not.toHaveBeenCalled();
});
