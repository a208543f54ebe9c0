import type { NotificationResponse } from '../../../src/services/api/generated';
import type { Handlers } from '../types';

export function createNotificationsState() {
  return { notifications: [] as NotificationResponse[] };
}

export const notificationsHandlers: Handlers = {
  listNotifications: (_request, state) => ({ items: state.notifications, nextCursor: null }),
  countUnreadNotifications: (_request, state) => ({
    unreadCount: state.notifications.filter(({ read }) => !read).length,
  }),
  markNotificationRead({ path }, state) {
    state.notifications = state.notifications.map((item) => (item.id === path.id ? { ...item, read: true } : item));
  },
  markAllNotificationsRead(_request, state) {
    state.notifications = state.notifications.map((item) => ({ ...item, read: true }));
  },
};
