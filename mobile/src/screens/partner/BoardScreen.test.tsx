import { act, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildUser, fakeApi, fakeDevice, renderScreen, setOnline } from '../../../test';
import { buildThread } from '../../../test/factories/chat';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { pressButton, selectRadio } from '../../../test/forms';
import { BoardScreen } from './BoardScreen';

const user = buildUser({ role: 'partner' });
const CARD_TITLE = 'LP-4K7Q · Rina';

function findCard(columnName: string) {
  return within(screen.getByLabelText(columnName)).findByText(CARD_TITLE);
}

async function dragCard(translationX: number, finalState: State = State.END): Promise<void> {
  await screen.findByText(CARD_TITLE);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-order-1'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: finalState, translationX },
    ]),
  );
}

beforeEach(() => {
  fakeApi.state.orders = [buildOrderInStatus('at_partner')];
});

test('a card shows the load, the note and how late the order is', async () => {
  const readyBy = new Date(Date.now() - 2.5 * 3_600_000).toISOString();
  fakeApi.state.orders = [buildOrderInStatus('washing', { readyBy, notes: 'No softener', insured: true })];
  await renderScreen(BoardScreen, { user });

  expect(await screen.findByText('2 h late')).toBeOnTheScreen();
  expect(screen.getByText('Wash & fold · 4.2 kg · 18 pieces · insured')).toBeOnTheScreen();
  expect(screen.getByText('No softener')).toBeOnTheScreen();
});

test('a card that is due after today shows the day and the time', async () => {
  fakeApi.state.orders = [buildOrderInStatus('washing', { readyBy: '2099-01-11T06:35:00Z' })];
  await renderScreen(BoardScreen, { user });

  expect(await screen.findByText('Due 11 Jan, 13:35')).toBeOnTheScreen();
});

test('the button moves a card through washing to ready', async () => {
  await renderScreen(BoardScreen, { user });

  await pressButton('Start washing LP-4K7Q');
  await findCard('Washing');
  await pressButton('Mark ready LP-4K7Q');

  expect(await findCard('Ready')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Ready 1' })).toBeOnTheScreen();
});

test('dragging a card to the right moves it to the next column', async () => {
  await renderScreen(BoardScreen, { user });

  await dragCard(70);

  expect(await findCard('Washing')).toBeOnTheScreen();
});

test.each([
  ['a short drag', 20, State.END],
  ['a drag to the left', -120, State.END],
  ['an interrupted drag', 70, State.CANCELLED],
])('%s sends no request', async (_name, translationX, finalState) => {
  await renderScreen(BoardScreen, { user });

  await dragCard(translationX, finalState);

  expect(fakeApi.getRequests('startWashing')).toEqual([]);
});

test('a card cannot be moved while offline', async () => {
  await renderScreen(BoardScreen, { user });
  await screen.findByText(CARD_TITLE);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Start washing LP-4K7Q' })).toBeDisabled();
  expect(screen.getByText(/Reconnect to move orders/)).toBeOnTheScreen();
});

test('links to the orders on their way in', async () => {
  fakeApi.state.orders = [buildOrderInStatus('accepted'), buildOrderInStatus('picked_up', { id: 'order-2' })];
  const { getCurrentRoute } = await renderScreen(BoardScreen, { user });

  await pressButton(/2 upcoming orders/);

  expect(getCurrentRoute().name).toBe('InboundOrders');
});

test('a card counts the unread messages of its order', async () => {
  fakeApi.state.threads = [buildThread({ unreadCount: 2 })];
  await renderScreen(BoardScreen, { user });

  expect(await screen.findByText('2 new messages')).toBeOnTheScreen();
});

test.each([
  { isMotionReduced: false, animated: true },
  { isMotionReduced: true, animated: false },
])('scrolls to a column with %j', async ({ isMotionReduced, animated }) => {
  fakeDevice.isMotionReduced = isMotionReduced;
  await renderScreen(BoardScreen, { user });

  await selectRadio(/Washing/);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 408, animated });
});
