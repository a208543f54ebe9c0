import { act, screen, userEvent } from '@testing-library/react-native';

import { queryClient } from '../../src/queries/queryClient';
import type { Role } from '../../src/services/api/generated';
import { buildUser, fakeApi, fakeDevice, fakeSocket } from '..';
import type { OperationName } from '../api/operations';
import { buildJob } from '../factories/jobs';
import { buildQueueItem } from '../factories/operator';
import { buildOrderInStatus } from '../factories/orders';
import { createMemoryStorage } from '../fakeAdapters';
import { renderApp } from '../renderApp';
import { TAB_ROLE } from '../tabRole';

const COMMON_REQUEST_NAMES: OperationName[] = ['countUnreadNotifications', 'getConfig', 'getMe'];
const ONE_HOUR_MS = 3_600_000;
const TIMER_STEP_MS = 400;
const TIMER_STEP_COUNT = 4;

beforeEach(() => {
  jest.useFakeTimers();
  // A connection refetches every active query, which liveUpdates.test.tsx covers.
  jest.spyOn(fakeSocket, 'connect').mockImplementation(() => {});
  fakeApi.state.orders = [
    buildOrderInStatus('requested'),
    buildOrderInStatus('courier_assigned', { id: 'order-2', code: 'LP-9M2X' }),
  ];
  fakeApi.state.openJobs = [buildJob()];
  fakeApi.state.queueItems = [buildQueueItem()];
});

afterEach(() => jest.useRealTimers());

/** Runs the renders, query notifications and cache writes that need no further response. */
async function flushPendingWork(): Promise<void> {
  for (let stepIndex = 0; stepIndex < TIMER_STEP_COUNT; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}

async function startApp(role: Role, storage = createMemoryStorage()) {
  await renderApp({ user: buildUser({ role, isOnline: true }), adapters: { storage } });
  await flushPendingWork();
  return storage;
}

/** Runs the app once, and returns the storage as a killed process would leave it. */
async function createWarmStorage(role: Role) {
  const warmStorage = createMemoryStorage(new Map((await startApp(role)).values));
  await screen.unmountAsync();
  queryClient.clear();
  fakeApi.takeRequestNames();
  return warmStorage;
}

/** Runs `action` and groups its requests into rounds. Each round is sent only after the previous one is answered. */
async function recordRequestRounds(action: () => Promise<unknown>): Promise<OperationName[][]> {
  const rounds: OperationName[][] = [];
  fakeApi.deferResponses();
  await action();
  await flushPendingWork();
  for (let names = fakeApi.takeRequestNames(); names.length > 0; names = fakeApi.takeRequestNames()) {
    rounds.push(names);
    fakeApi.sendDeferredResponses();
    await flushPendingWork();
  }
  return rounds;
}

describe.each<{ role: Role; homeText: string | RegExp; requestNames: OperationName[] }>([
  {
    role: 'customer',
    homeText: 'Dago Bersih',
    requestNames: ['getWallet', 'listAddresses', 'listOrders', 'listOrders', 'listPartners'],
  },
  { role: 'partner', homeText: /^Rina · Coblong/, requestNames: ['countShopOrders', 'getShop', 'listOrders'] },
  { role: 'courier', homeText: 'Accept job', requestNames: ['listActiveJobs', 'listOpenJobs'] },
  { role: 'operator', homeText: 'Rp50,000', requestNames: ['countQueue', 'listQueue'] },
])('a start as $role', ({ role, homeText, requestNames }) => {
  test('draws Home from the cache, before any response or position', async () => {
    const storage = await createWarmStorage(role);
    fakeApi.deferResponses();
    fakeDevice.currentPoint = new Promise(() => {});

    await startApp(role, storage);

    expect(screen.getAllByText(homeText)[0]).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar', { name: 'Loading' })).not.toBeOnTheScreen();
  });

  test('sends all requests in one round', async () => {
    const storage = await createWarmStorage(role);
    jest.setSystemTime(Date.now() + ONE_HOUR_MS);

    expect(await recordRequestRounds(() => startApp(role, storage))).toEqual([
      [...COMMON_REQUEST_NAMES, ...requestNames].sort(),
    ]);
  });
});

test('a start without a cache requests the configuration and the user together', async () => {
  const [firstRound] = await recordRequestRounds(() => startApp('operator'));

  expect(firstRound).toEqual(['getConfig', 'getMe']);
});

test("the cache holds the open jobs of the courier's latest position only", async () => {
  const storage = await startApp('courier');

  expect(fakeApi.getRequests('listOpenJobs')).toHaveLength(2);
  expect(storage.values.get('lipat.queries')?.match(/"listOpenJobs"/g)).toHaveLength(1);
});

describe.each<{ role: Role; tabName: RegExp; rowText: RegExp; detailText: RegExp; requestNames: OperationName[] }>([
  {
    role: 'customer',
    tabName: /^Orders/,
    rowText: /^LP-9M2X/,
    detailText: /Jl\. Dipati Ukur/,
    requestNames: ['findRoute', 'getOrder'],
  },
  {
    role: 'partner',
    tabName: /^Incoming/,
    rowText: /^Rina · Coblong/,
    detailText: /Rina Wulandari/,
    requestNames: ['getOrder'],
  },
  {
    role: 'courier',
    tabName: /^Active/,
    rowText: /^LP-9M2X/,
    detailText: /Green gate/,
    requestNames: ['findRoute', 'getOrder'],
  },
  {
    role: 'operator',
    tabName: /^Orders/,
    rowText: /^LP-9M2X/,
    detailText: /Jl\. Dipati Ukur/,
    requestNames: ['getOperatorOrderDetails', 'getOrder'],
  },
])('opening a listed order as $role', ({ role, tabName, rowText, detailText, requestNames }) => {
  const openOrder = () => userEvent.press(screen.getByText(rowText));

  beforeEach(async () => {
    await startApp(role);
    await userEvent.press(screen.getByRole(TAB_ROLE, { name: tabName }));
    await flushPendingWork();
    fakeApi.takeRequestNames();
  });

  test("draws the list's copy before any response", async () => {
    fakeApi.deferResponses();

    await openOrder();

    expect(screen.getByText(detailText)).toBeOnTheScreen();
  });

  test('sends all requests in one round', async () => {
    expect(await recordRequestRounds(openOrder)).toEqual([requestNames]);
  });
});
