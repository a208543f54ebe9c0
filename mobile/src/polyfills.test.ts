import { getRandomValues } from 'expo-crypto';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

function loadPolyfills(existingCrypto: object | undefined): void {
  Object.defineProperty(globalThis, 'crypto', { configurable: true, value: existingCrypto });
  jest.isolateModules(() => require('./polyfills'));
}

test('defines crypto.getRandomValues when the runtime has no crypto', () => {
  loadPolyfills(undefined);
  expect(globalThis.crypto.getRandomValues).toBe(getRandomValues);
});

test("keeps the runtime's own crypto", () => {
  const existingCrypto = {};
  loadPolyfills(existingCrypto);
  expect(globalThis.crypto).toBe(existingCrypto);
});
