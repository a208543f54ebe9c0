import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { queryClient } from '../src/queries/queryClient';
import { client } from '../src/services/api/generated/client.gen';
import { hydrateStores } from '../src/store/createPersistedStore';
import { fakeApi } from './api/FakeApi';
import { createFakeAdapters } from './fakeAdapters';
import { resetFakeDevice } from './fakeDevice';
import { fakeSocket } from './FakeSocket';

declare const IS_REACT_ACT_ENVIRONMENT: boolean;

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
client.setConfig(fakeApi.clientConfig);
// The preset's default font scale is 2.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// During waitFor and userEvent the flag is false, and act() renders a query result together with its effects.
// Otherwise an async act() scope is open, and a second scope could discard its queue before it ends.
notifyManager.setNotifyFunction((notify) => (IS_REACT_ACT_ENVIRONMENT ? notify() : act(() => void notify())));

// A finite gcTime starts timers that would keep the Jest process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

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
  const problems = [...new Set([...fakeApi.problems, ...consoleErrors])];
  if (problems.length > 0) throw new Error(problems.join('\n\n'));
});
