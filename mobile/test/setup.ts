import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

import { queryClient } from '../src/queries/queryClient';
import { client } from '../src/services/api/generated/client.gen';
import { hydrateStores } from '../src/store/createPersistedStore';
import { fakeApi } from './api/FakeApi';
import { createFakeAdapters } from './fakeAdapters';
import { resetFakeDevice } from './fakeDevice';
import { fakeSocket } from './FakeSocket';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
client.setConfig(fakeApi.clientConfig);
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

// A finite gcTime starts timers that would keep the Jest process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// Query notifications run on real timers, so under CPU load one can land between two act() scopes.
const ACT_WARNING = 'was not wrapped in act(';

let consoleErrors: string[] = [];

beforeEach(async () => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => consoleErrors.push(format(...values)));
  fakeApi.reset();
  fakeSocket.reset();
  resetFakeDevice();
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await hydrateStores(createFakeAdapters());
});

afterEach(async () => {
  await cleanupAsync();
  const problems = [...new Set([...fakeApi.problems, ...consoleErrors])].filter((text) => !text.includes(ACT_WARNING));
  if (problems.length > 0) throw new Error(problems.join('\n\n'));
});
