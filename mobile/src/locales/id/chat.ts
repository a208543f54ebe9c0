import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  title: 'Chat',
  chatWith: 'Chat dengan {{name}}',
  call: 'Telepon {{name}}',
  callFailed: 'Perangkat ini tidak bisa menelepon. Nomornya {{phone}}.',
  offline: 'Pesan akan dikirim nanti.',
  you: 'Kamu',
  photo: 'Foto',
  loadEarlier: 'Muat pesan sebelumnya',
  scrollToLatest: 'Ke pesan terbaru',
  closesAt: 'Chat ini ditutup {{time}}.',
  empty: { title: 'Belum ada pesan', message: 'Kirim pesan atau foto tentang pesanan ini ke {{name}}.' },
  privacy: 'Setiap chat hanya untuk kalian berdua. Tim bantuan membacanya hanya jika ada komplain atau laporan.',
  unavailable: 'Chat tidak tersedia',
  composer: {
    placeholder: 'Tulis pesan',
    send: 'Kirim',
    addPhoto: 'Tambah foto',
    removePhoto: 'Hapus foto',
    photoReady: 'Tambah keterangan, atau langsung kirim.',
    tooLong: 'Pesan terlalu panjang: {{length}} dari {{maxLength}} karakter.',
  },
  status: {
    sending: 'mengirim',
    failed: 'gagal – coba lagi',
    sent: 'Terkirim',
    read: 'Dibaca',
    rejected: 'Tidak terkirim. {{reason}}',
  },
  states: {
    awaiting_acceptance: { title: 'Chat belum dibuka', message: 'Chat dibuka begitu laundry menerima pesanan.' },
    never_accepted: { title: 'Pesanan ini tidak punya chat', message: 'Pesanan berakhir sebelum diterima.' },
    expired: { title: 'Chat ini hanya bisa dibaca', message: 'Chat ditutup 3 hari setelah pesanan berakhir.' },
    party_removed: {
      title: 'Chat ini hanya bisa dibaca',
      message: 'Salah satu dari kalian sudah tidak terlibat di pesanan ini.',
    },
    suspended: {
      title: 'Chat ini hanya bisa dibaca',
      message: 'Kamu tidak bisa mengirim pesan selama akunmu ditangguhkan.',
    },
  },
  quickReplies: {
    onMyWay: 'Saya sedang di jalan',
    fiveMinutes: 'Sekitar 5 menit lagi',
    atDoor: 'Saya sudah di depan',
    needLandmark: 'Patokannya apa, ya?',
    atShop: 'Saya sudah di laundry',
    isBagReady: 'Cuciannya sudah siap?',
    late: 'Maaf, saya agak terlambat',
  },
};
