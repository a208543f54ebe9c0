import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDeferred, fakeApi, fakeDevice, fakeSocket, renderScreen, setOnline } from '../../../test';
import { buildCourier, buildJob } from '../../../test/factories/jobs';
import { pressButton } from '../../../test/forms';
import { queryClient } from '../../queries/queryClient';
import { useJobAreaStore } from '../../store/jobArea';
import { JobsScreen } from './JobsScreen';

const DEVICE_POINT = { lat: -6.8915, lng: 107.617 };
const REGION_CENTER = { lat: -6.9175, lng: 107.6191 };
const AREA = { name: 'Antapani', district: 'Antapani', lat: -6.915, lng: 107.66 };

function renderJobs(options = {}) {
  return renderScreen(JobsScreen, { user: buildCourier(), ...options });
}

function renderJobsInArea() {
  return renderJobs({ beforeRender: () => useJobAreaStore.setState({ area: AREA }) });
}

async function expectSearchOrigin(point: object) {
  await waitFor(() => expect(fakeApi.getRequests('listOpenJobs').at(-1)?.query).toEqual(point));
}

beforeEach(() => {
  fakeApi.state.openJobs = [buildJob()];
});

test('shows the leg, slot, pay, distances and load of an offer', async () => {
  await renderJobs();
  expect(await screen.findByLabelText('Pickup from Coblong to Dago Bersih')).toHaveTextContent(
    /Pickup.*10:00–\u206011:00Rp2,500.*About 1\.2 km from you · about 4 kg.*2\.0 km by road/,
  );
});

test('warns that the shop of a return job is closed', async () => {
  const partnerOpening = { isWithinHours: false, changesAt: '2027-01-05T01:00:00Z' };
  fakeApi.state.openJobs = [buildJob({ leg: 'return', partnerOpening })];
  await renderJobs();
  expect(await screen.findByText(/^Laundry closed, opens .*08:00$/)).toBeOnTheScreen();
});

test('opens an accepted job', async () => {
  const { getCurrentRoute } = await renderJobs();
  await pressButton('Accept job');
  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-1' } }));
});

test('explains and removes a job that another courier accepted first', async () => {
  const { getCurrentRoute } = await renderJobs();
  await screen.findByText(/from you/);
  await expectSearchOrigin(DEVICE_POINT);
  fakeApi.state.openJobs = [];

  await pressButton('Accept job');

  expect(await screen.findByText('No jobs right now')).toBeOnTheScreen();
  expect(fakeDevice.toastMessages).toEqual(['Another courier has just taken this job.']);
  expect(getCurrentRoute().name).toBe('Subject');
});

describe('after a change of the open jobs', () => {
  const REFETCH_DELAY_MS = 1_500;

  const announceChange = () => fakeSocket.emitFromServer('resource:changed', { resource: 'jobs' });
  const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  beforeEach(async () => {
    fakeApi.state.openJobs = [];
    await renderJobsInArea();
    await screen.findByText('No jobs right now');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    fakeApi.state.openJobs = [buildJob()];
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.mocked(Math.random).mockRestore();
  });

  test('shows a new job after a random delay', async () => {
    await announceChange();
    await advanceTime(REFETCH_DELAY_MS - 1);
    expect(screen.queryByText('Dago Bersih')).toBeNull();

    await advanceTime(100);
    expect(screen.getByText('Dago Bersih')).toBeOnTheScreen();
  });

  test.each([
    { intervalMs: 100, expectedCount: 1 },
    { intervalMs: 2_000, expectedCount: 2 },
  ])(
    'a second change $intervalMs ms later makes $expectedCount requests in all',
    async ({ intervalMs, expectedCount }) => {
      const initialCount = fakeApi.getRequests('listOpenJobs').length;

      await announceChange();
      await advanceTime(intervalMs);
      await announceChange();
      await advanceTime(REFETCH_DELAY_MS);

      expect(fakeApi.getRequests('listOpenJobs')).toHaveLength(initialCount + expectedCount);
    },
  );

  test("does not refetch the courier's active jobs", async () => {
    const initialCount = fakeApi.getRequests('listActiveJobs').length;

    await announceChange();
    await advanceTime(REFETCH_DELAY_MS);

    expect(fakeApi.getRequests('listActiveJobs')).toHaveLength(initialCount);
  });
});

test('shows offers after going online', async () => {
  await renderJobs({ user: buildCourier({ isOnline: false }) });
  await pressButton('Go online');
  expect(await screen.findByText('Dago Bersih')).toBeOnTheScreen();
});

test('disables "Go online" without a connection, with the reason', async () => {
  await renderJobs({ user: buildCourier({ isOnline: false }) });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Go online' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet first')).toBeOnTheScreen();
});

test('hides offers after the switch is turned off', async () => {
  await renderJobs();
  await userEvent.press(screen.getByRole('switch', { name: /You are online/ }));
  expect(await screen.findByText('Ready to ride?')).toBeOnTheScreen();
  expect(fakeApi.getRequests('updateMe')[0]?.body).toEqual({ isOnline: false });
});

test('searches from the region center and explains the permission before any prompt', async () => {
  fakeDevice.locationPermission = 'undetermined';
  await renderJobs();
  expect(await screen.findByText(/^Share your location/)).toBeOnTheScreen();
  await expectSearchOrigin(REGION_CENTER);
});

test('searches from the device once the permission is granted', async () => {
  fakeDevice.locationPermission = 'undetermined';
  await renderJobs();
  await screen.findByText(/^Share your location/);
  fakeDevice.locationPermission = 'granted';

  await pressButton('Use my location');

  await expectSearchOrigin(DEVICE_POINT);
});

test('offers a typed area after the permission is denied', async () => {
  fakeDevice.locationPermission = 'denied';
  const { getCurrentRoute } = await renderJobs();
  await pressButton('Use my location');
  await screen.findByText('Location permission denied');

  await pressButton('Choose an area');

  expect(getCurrentRoute().name).toBe('JobArea');
});

test('searches from the region center when the device is outside the region', async () => {
  fakeDevice.currentPoint = { lat: 52.52, lng: 13.4 };
  await renderJobs();
  expect(await screen.findByText(/^You are outside Bandung/)).toBeOnTheScreen();
  await expectSearchOrigin(REGION_CENTER);
});

test('shows offers while the position request is pending', async () => {
  const position = createDeferred<typeof DEVICE_POINT>();
  fakeDevice.currentPoint = position.promise;
  await renderJobs();

  expect(await screen.findByText('About 1.2 km from this area · about 4 kg')).toBeOnTheScreen();

  position.resolve(DEVICE_POINT);
  await expectSearchOrigin(DEVICE_POINT);
});

test('prefers a typed area to the device position', async () => {
  await renderJobsInArea();
  expect(await screen.findByText('Around Antapani')).toBeOnTheScreen();
  await expectSearchOrigin({ lat: AREA.lat, lng: AREA.lng });
});

test('returns from a typed area to the device position', async () => {
  await renderJobsInArea();
  await pressButton('Use my location');
  await expectSearchOrigin(DEVICE_POINT);
});
