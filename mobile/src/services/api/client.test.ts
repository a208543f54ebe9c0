import { CanceledError } from 'axios';

import { createDeferred, fakeApi, FakeApiError } from '../../../test';
import { usePreferencesStore } from '../../store/preferences';
import { configureApiClient } from './client';
import { getMe, type UserResponse } from './generated';

const options = { apiUrl: 'https://api.test', getToken: jest.fn(), onUnauthorized: jest.fn(), onNoResponse: jest.fn() };
const unauthorizedError = new FakeApiError(401, { message: 'Sign in again.' });

beforeEach(() => {
  options.getToken.mockReturnValue('token-a');
  configureApiClient(options);
});

function switchUserDuringRequest() {
  const response = createDeferred<UserResponse>();
  fakeApi.setHandler('getMe', () => {
    options.getToken.mockReturnValue('token-b');
    return response.promise;
  });
  return response;
}

test('sends the bearer token and the chosen language', async () => {
  usePreferencesStore.getState().setLanguage('id');
  await getMe();
  expect(fakeApi.getRequests('getMe')[0]?.headers).toMatchObject({
    Authorization: 'Bearer token-a',
    'Accept-Language': 'id',
  });
});

test('sets a timeout of 10 seconds', async () => {
  expect((await getMe()).config.timeout).toBe(10_000);
});

test('a 401 without a token does not end a session', async () => {
  options.getToken.mockReturnValue(null);
  fakeApi.failOnce('getMe', unauthorizedError);
  await expect(getMe()).rejects.toThrow('Sign in again.');
  expect(options.onUnauthorized).not.toHaveBeenCalled();
});

test('a request without a response triggers a reachability check', async () => {
  fakeApi.failOnce('getMe', 'network');
  await expect(getMe()).rejects.toThrow('network');
  expect(options.onNoResponse).toHaveBeenCalledTimes(1);
});

test("drops a previous user's late response", async () => {
  switchUserDuringRequest().resolve(fakeApi.state.user);
  await expect(getMe()).rejects.toBeInstanceOf(CanceledError);
});

test("a previous user's late 401 does not sign the current user out", async () => {
  switchUserDuringRequest().reject(unauthorizedError);
  await expect(getMe()).rejects.toBeInstanceOf(CanceledError);
  expect(options.onUnauthorized).not.toHaveBeenCalled();
});
