import type { faq as english } from '../en/faq';

export const faq: typeof english = {
  price: {
    question: 'Bagaimana harganya dihitung?',
    answer:
      'Kurir menimbang cucian di rumahmu. Kamu membayar tarif laundry untuk minimal {{minWeight}}, ditambah antar jemput mulai {{baseFee}}. Layanan satuan dihitung per barang, tanpa jumlah minimal. Kalau selisihnya lebih dari {{approvalPercent}}% dari perkiraan, kami minta persetujuanmu dulu.',
  },
  payment: {
    question: 'Kapan saya bayar?',
    answer: 'Lewat aplikasi, setelah ditimbang. Kurir menunggu sampai pembayaran berhasil dan tidak menerima tunai.',
  },
  cancellation: {
    question: 'Apakah pesanan bisa dibatalkan?',
    answer: 'Bisa, tanpa biaya, selama belum diambil kurir. Buka pesanannya lalu batalkan di sana.',
  },
  damage: {
    question: 'Bagaimana kalau ada yang rusak atau hilang?',
    answer:
      'Buka pesanan dan ajukan komplain dengan foto. Pesanan berasuransi bisa diklaim dalam 3 hari setelah diantar. Pengembalian dana dan ganti rugi masuk ke saldomu.',
  },
  topup: {
    question: 'Transfer saya belum masuk ke saldo',
    answer:
      'Tim kami mencocokkan tiap transfer dengan kode referensinya. Kalau lewat 24 jam padahal kamu sudah transfer, hubungi kami dengan kode itu dan saldomu akan kami tambahkan.',
  },
  acceptance: {
    question: 'Berapa lama waktu untuk menerima pesanan?',
    answer:
      '15 menit. Setelah itu pesanan ditolak otomatis. Matikan “Terima pesanan” kalau sedang tidak bisa melayani.',
  },
  partnerEarnings: {
    question: 'Kapan saya dibayar?',
    answer: 'Seluruh harga layananmu masuk ke saldo saat pesanan sampai ke pelanggan.',
  },
  courierEarnings: {
    question: 'Berapa pendapatan saya?',
    answer: 'Tiap penjemputan atau pengantaran dibayar setengah biaya antar jemput, dan masuk ke saldo begitu selesai.',
  },
  absentCustomer: {
    question: 'Bagaimana kalau pelanggan tidak ada?',
    answer:
      'Tandai bahwa kamu sudah tiba, lalu telepon atau chat. Penjemputan bisa dibatalkan setelah 10 menit. Untuk pengantaran, catat gagal antar, simpan cuciannya, lalu atur waktu baru.',
  },
  wrongWeight: {
    question: 'Saya salah memasukkan berat',
    answer: 'Buka tugasnya lalu timbang ulang. Berat bisa dikoreksi sebelum pelanggan mulai membayar.',
  },
  withdrawal: {
    question: 'Bagaimana cara menarik saldo?',
    answer:
      'Buka Dompet atau Pendapatan, pilih “Tarik saldo”, lalu isi rekening bank. Dananya kami tahan dan kamu dikabari setelah ditransfer.',
  },
  resetCode: {
    question: 'Pengguna tanpa email lupa kata sandi',
    answer:
      'Cari akunnya, telepon nomor yang terdaftar, lalu buat kode reset. Kode itu dimasukkan lewat “Lupa kata sandi?”.',
  },
  codes: {
    question: 'Kenapa kode masuk tidak dikirim lewat SMS?',
    answer: 'Kode hanya dikirim lewat email. Tambahkan alamat email di profilmu untuk menerimanya.',
  },
};
