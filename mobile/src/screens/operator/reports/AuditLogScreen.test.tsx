import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { OPERATOR } from '../../../../test/factories/operator';
import { selectRadio } from '../../../../test/forms';
import type { AuditEntryResponse } from '../../../services/api/generated';
import { AuditLogScreen } from './AuditLogScreen';

const REFUND_ENTRY: AuditEntryResponse = {
  id: 'entry-1',
  action: 'order_refunded',
  operatorName: 'Fajar',
  userId: 'user-1',
  userName: 'Rina',
  orderId: 'order-1',
  orderCode: 'LP-4K7Q',
  amount: 12_000,
  note: null,
  createdAt: '2025-01-06T04:00:00Z',
};

function renderAuditLog() {
  fakeApi.setHandler('listAuditEntries', ({ query }) => ({
    items: [REFUND_ENTRY].filter(({ action }) => !query?.action || query.action.includes(action)),
    nextCursor: null,
  }));
  return renderScreen(AuditLogScreen, { user: OPERATOR });
}

test('an entry names its subject and its operator', async () => {
  await renderAuditLog();
  expect(await screen.findByText('Rina · LP-4K7Q · Rp12,000')).toBeOnTheScreen();
  expect(screen.getByText('By Fajar · 11:00')).toBeOnTheScreen();
});

test('a chip hides the actions of other groups', async () => {
  await renderAuditLog();
  await selectRadio('People');
  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});
