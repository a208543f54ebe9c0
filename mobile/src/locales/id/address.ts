import type { address as english } from '../en/address';

export const address: typeof english = {
  attribution: '© Kontributor OpenStreetMap',
  map: {
    loading: 'Memuat peta',
    unavailable: 'Peta gagal dimuat.',
    reload: 'Muat ulang peta',
    outsideRegion: 'Peta hanya mencakup {{city}}',
    route: 'Peta rute',
    pinPicker: 'Peta dengan pin yang bisa digeser',
    pinPreview: 'Peta titik jemput',
    dragHint: 'Geser peta untuk mengatur pin',
  },
  location: {
    use: 'Lokasi saya',
    purpose: 'Hanya untuk mencari posisimu saat ini',
    locating: 'Mencari lokasimu…',
    openSettings: 'Buka pengaturan',
    denied: {
      title: 'Izin lokasi ditolak',
      message: 'Lipat butuh izin untuk menemukanmu. Coba lagi dan beri izin, atau cari nama tempatnya.',
    },
    blocked: {
      title: 'Akses lokasi Lipat nonaktif',
      message: 'Izinkan akses lokasi di pengaturan HP, atau cari nama tempatnya.',
    },
    servicesOff: {
      title: 'Lokasi di HP kamu mati',
      message: 'Nyalakan Lokasi di pengaturan HP lalu coba lagi, atau cari nama tempatnya.',
    },
    timeout: {
      title: 'Lokasimu belum ketemu',
      message: 'Sinyal lemah. Coba lagi di dekat jendela atau di luar ruangan, atau cari nama tempatnya.',
    },
  },
  search: {
    title: 'Cari alamatmu',
    field: 'Jalan, gedung, atau daerah',
    suggestions: 'Saran tempat',
    results: 'Hasil pencarian',
    emptyTitle: '“{{query}}” tidak ditemukan',
    emptyMessage: 'Lipat melayani {{city}}. Coba nama jalan besar atau patokan terdekat.',
  },
  pin: {
    title: 'Titik jemput',
    subtitle: 'Taruh pin di pintu atau pagarmu',
    unnamed: 'Lokasi pin',
    outside: {
      pickup: {
        title: 'Belum ada laundry di dekatmu',
        message: 'Lipat melayani {{city}}. Alamat ini bisa disimpan, tapi kami belum bisa menjemput di sini.',
      },
      shop: {
        title: 'Di luar wilayah layanan',
        message: 'Lipat melayani {{city}}. Tokomu harus berada di wilayah itu.',
      },
    },
    confirm: 'Konfirmasi lokasi',
  },
  form: {
    newTitle: 'Detail alamat',
    editTitle: 'Ubah alamat',
    movePin: 'Geser pin',
    label: 'Simpan sebagai',
    labels: { home: 'Rumah', boardingHouse: 'Kos', office: 'Kantor', other: 'Lainnya' },
    customLabel: 'Nama alamat',
    customLabelPlaceholder: 'Mis. Rumah Ibu',
    text: 'Jalan dan nomor rumah',
    textHint: 'Tambahkan nomor, blok, atau kamar agar mudah ditemukan kurir.',
    note: 'Patokan (opsional)',
    notePlaceholder: 'Mis. pagar hijau',
    save: 'Simpan alamat',
    saved: 'Alamat disimpan',
  },
  list: {
    title: 'Alamat tersimpan',
    pickerTitle: 'Jemput dari',
    add: 'Tambah alamat',
    emptyTitle: 'Belum ada alamat',
    emptyMessage: 'Tentukan alamat jemput untuk melihat laundry di dekatmu.',
    selected: 'Dijemput dari {{label}}',
    edit: 'Ubah',
    editNamed: 'Ubah {{label}}',
    delete: 'Hapus',
    deleteNamed: 'Hapus {{label}}',
  },
  deletion: {
    title: 'Hapus {{label}}?',
    message: 'Pesanan yang sudah dibuat tetap memakai alamat ini.',
    confirm: 'Hapus alamat',
    done: 'Alamat dihapus',
  },
};
