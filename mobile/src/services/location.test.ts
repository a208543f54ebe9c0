import { fakeDevice } from '../../test';
import { locateDevice } from './location';

beforeEach(() => {
  jest.useFakeTimers();
  fakeDevice.currentPoint = new Promise(() => {});
});

afterEach(() => jest.useRealTimers());

test('falls back to the last known position after 10 s', async () => {
  fakeDevice.lastKnownPoint = { lat: -6.9, lng: 107.6 };
  const result = locateDevice();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ point: { lat: -6.9, lng: 107.6 } });
});

test('reports a timeout after 10 s without a last known position', async () => {
  const result = locateDevice();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ failure: 'timeout' });
});

test('uses a position that arrives just before the timeout', async () => {
  fakeDevice.currentPoint = new Promise((resolve) => setTimeout(() => resolve({ lat: -6.91, lng: 107.61 }), 9_999));
  const result = locateDevice();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ point: { lat: -6.91, lng: 107.61 } });
});
