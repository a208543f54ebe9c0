import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  add: 'Tambah foto',
  addNamed: 'Tambah foto: {{label}}',
  retake: 'Foto ulang',
  retry: 'Coba lagi',
  retryUpload: 'Unggah ulang foto {{position}}',
  remove: 'Hapus foto {{position}}',
  view: 'Lihat foto',
  viewAt: 'Lihat foto {{position}}',
  counter: '{{current}} dari {{max}}',
  uploading: 'Mengunggah {{percent}}%',
  uploaded: 'Terunggah',
  unreadable: 'Foto itu tidak bisa dibuka. Coba foto lain, ya.',
  capture: 'Ambil foto',
  captureFailed: 'Kamera gagal mengambil foto. Coba lagi atau pilih dari galeri.',
  switchCamera: 'Ganti kamera',
  gallery: 'Pilih dari galeri',
  permission: {
    title: 'Pakai kameramu?',
    message: 'Lipat hanya memakai kamera saat kamu mengambil foto ini. Kamu juga bisa memilih dari galeri.',
    allow: 'Pakai kamera',
    deniedTitle: 'Akses kamera nonaktif',
    deniedMessage: 'Pilih foto dari galeri, atau izinkan kamera untuk mengambil foto baru.',
    openSettings: 'Buka pengaturan',
  },
  viewer: {
    photo: 'Foto',
    zoomHint: 'Cubit atau ketuk dua kali untuk memperbesar',
    close: 'Tutup foto',
    loadFailed: 'Foto ini gagal dimuat.',
  },
};
