export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount: '{{unreadCount}} unread',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'No notifications yet',
    customer: 'Updates about your orders and your balance will show up here.',
    partner: 'New orders, messages and earnings will show up here.',
    courier: 'Updates about your jobs and your earnings will show up here.',
    operator: 'Updates about your account will show up here. New cases go to the queue.',
    book: 'Book a pickup',
  },
};
