import type { NotificationResponse } from '../../src/services/api/generated';

export function buildNotification(overrides: Partial<NotificationResponse> = {}): NotificationResponse {
  return {
    id: 'notification-1',
    userId: 'user-1',
    kind: 'order_ready',
    title: 'Your laundry is ready',
    body: 'We are finding a courier to bring LP-4K7Q back.',
    orderId: 'order-1',
    transactionId: null,
    complaintId: null,
    senderId: null,
    read: false,
    createdAt: '2025-03-03T03:02:00Z',
    ...overrides,
  };
}
