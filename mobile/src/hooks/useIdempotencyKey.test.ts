import { renderHook } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { useIdempotencyKey } from './useIdempotencyKey';

const rejectWithStatus = (status: number) => () =>
  Promise.reject(Object.assign(new AxiosError(), { response: { status, data: { code: 'error' } } }));

test.each([
  ['reuses the key after a timeout', () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)), 1],
  ['reuses the key after a 500', rejectWithStatus(500), 1],
  ['replaces the key after a 409', rejectWithStatus(409), 2],
  ['replaces the key after a success', () => Promise.resolve(), 2],
])('%s', async (_name, getFirstResponse, expectedKeyCount) => {
  const sendWithKey = renderHook(useIdempotencyKey).result.current;
  const sendRequest = jest.fn().mockImplementationOnce(getFirstResponse);

  await Promise.allSettled([sendWithKey(sendRequest)]);
  await sendWithKey(sendRequest);

  expect(new Set(sendRequest.mock.calls.flat()).size).toBe(expectedKeyCount);
});
