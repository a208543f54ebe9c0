export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount: '{{unreadCount}} unread',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'No notifications yet',
    customer: 'Updates about your orders and your balance will show up here.',
    partner: 'New orders, messages and earnings will show up here.',
    courier: 'Updates about your jobs and withdrawals will show up here.',
    operator: 'New cases and overdue orders will show up here.',
    book: 'Book a pickup',
  },
};
