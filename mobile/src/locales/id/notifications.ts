import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifikasi',
  unread: 'Belum dibaca',
  unreadCount: '{{unreadCount}} belum dibaca',
  markAllRead: 'Tandai semua sudah dibaca',
  empty: {
    title: 'Belum ada notifikasi',
    customer: 'Kabar tentang pesanan dan saldomu akan muncul di sini.',
    partner: 'Pesanan baru, chat, dan pendapatan akan muncul di sini.',
    courier: 'Kabar tentang tugas dan penarikanmu akan muncul di sini.',
    operator: 'Kasus baru dan pesanan terlambat akan muncul di sini.',
    book: 'Pesan penjemputan',
  },
};
