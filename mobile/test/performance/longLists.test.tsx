import { screen } from '@testing-library/react-native';
import type { FunctionComponent } from 'react';

import { ActiveJobsScreen } from '../../src/screens/courier/ActiveJobsScreen';
import { OrdersScreen } from '../../src/screens/customer/OrdersScreen';
import { TranscriptScreen } from '../../src/screens/operator/cases/TranscriptScreen';
import { OrderSearchScreen } from '../../src/screens/operator/OrderSearchScreen';
import { BoardScreen } from '../../src/screens/partner/BoardScreen';
import { OrderHistoryScreen } from '../../src/screens/partner/orders/OrderHistoryScreen';
import type { Role } from '../../src/services/api/generated';
import { buildUser, fakeApi, renderScreen } from '..';
import { getMessageLabels, renderChat } from '../chatScreen';
import { buildMessage } from '../factories/chat';
import { buildOrderInStatus } from '../factories/orders';

// nativeMocks.ts measures a FlashList as 844 points high, and each row as 60.
const ORDER_LISTS: { name: string; role: Role; Screen: FunctionComponent<never>; rowCount: number }[] = [
  { name: 'Orders', role: 'customer', Screen: OrdersScreen, rowCount: 15 },
  { name: 'History', role: 'partner', Screen: OrderHistoryScreen, rowCount: 15 },
  { name: 'Board', role: 'partner', Screen: BoardScreen, rowCount: 10 },
  { name: 'Active', role: 'courier', Screen: ActiveJobsScreen, rowCount: 15 },
  { name: 'Orders', role: 'operator', Screen: OrderSearchScreen, rowCount: 15 },
];

describe.each([50, 5_000])('with %i items', (length) => {
  test.each(ORDER_LISTS)("the $role's $name list mounts $rowCount rows", async ({ role, Screen, rowCount }) => {
    const items = Array.from({ length }, (_, index) =>
      buildOrderInStatus('ready', { id: `order-${index}`, leg: 'return' }),
    );
    for (const name of ['listOrders', 'listActiveJobs', 'searchOrders'] as const) {
      fakeApi.setHandler(name, () => ({ items, nextCursor: null }));
    }

    await renderScreen(Screen, { user: buildUser({ role }) });

    expect((await screen.findAllByText(/^LP-4K7Q/)).length).toBe(rowCount);
  });

  test('a chat mounts 23 rows', async () => {
    const items = Array.from({ length }, (_, index) => buildMessage({ id: `message-${index}`, body: `Text ${index}` }));
    fakeApi.setHandler('listMessages', () => ({ items, nextCursor: null }));

    await renderChat();
    await screen.findByText('Text 0');

    expect(getMessageLabels()).toHaveLength(23);
  });

  test("the operator's transcript mounts 15 rows", async () => {
    const items = Array.from({ length }, (_, index) => ({
      ...buildMessage({ id: `message-${index}` }),
      senderName: 'Rina',
      senderRole: 'customer' as const,
      recipientName: 'Budi',
    }));
    fakeApi.setHandler('readTranscript', () => ({ items, nextCursor: null }));

    const params = { orderId: 'order-1', orderCode: 'LP-4K7Q' };
    await renderScreen(TranscriptScreen, { user: buildUser({ role: 'operator' }), params });

    expect((await screen.findAllByText('Rina (Customer) to Budi')).length).toBe(15);
  });
});
