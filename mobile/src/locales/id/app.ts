import type { app as english } from '../en/app';

export const app: typeof english = {
  errors: {
    timeout: 'Prosesnya terlalu lama. Periksa koneksimu, lalu coba lagi.',
    unreachable: 'Tidak bisa terhubung ke Lipat. Periksa koneksimu, lalu coba lagi.',
    unexpected: 'Ada gangguan di sistem kami. Coba lagi, ya.',
  },
  crash: {
    title: 'Terjadi kesalahan',
    message: 'Pesanan dan saldomu tetap aman. Kembali ke awal, lalu coba lagi.',
    restart: 'Kembali ke awal',
  },
  discard: {
    title: 'Buang perubahan?',
    message: 'Yang kamu isi di sini belum disimpan.',
    confirm: 'Buang',
    cancel: 'Lanjut mengisi',
  },
  dateTimePicker: { confirm: 'Selesai' },
  tabs: {
    Home: 'Beranda',
    Orders: 'Pesanan',
    NewOrder: 'Cuci',
    Wallet: 'Dompet',
    Profile: 'Profil',
    Incoming: 'Masuk',
    Board: 'Proses',
    Earnings: 'Pendapatan',
    Shop: 'Toko',
    Jobs: 'Tugas',
    ActiveJobs: 'Aktif',
    Queue: 'Antrean',
    OrderSearch: 'Pesanan',
    People: 'Pengguna',
    Reports: 'Laporan',
  },
};
