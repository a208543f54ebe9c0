import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Dijemput, ditimbang, kembali rapi.',
  offline: 'Cek koneksimu.',
  name: 'Nama kamu',
  nameRequired: 'Masukkan namamu.',
  identifier: 'Nomor HP atau email',
  identifierRequired: 'Masukkan nomor HP atau emailmu.',
  password: 'Kata sandi',
  currentPassword: 'Kata sandi saat ini',
  newPassword: 'Kata sandi baru',
  passwordRequired: 'Masukkan kata sandimu.',
  passwordRule: 'Gunakan minimal {{length}} karakter.',
  passwordOptional: 'Opsional. Tanpa kata sandi, kamu masuk dengan kode lewat email.',
  welcome: {
    slides: {
      pickup: {
        title: 'Cucianmu kami jemput',
        message: 'Pilih laundry terdekat dan jamnya. Kurir datang ke rumahmu.',
      },
      weighing: {
        title: 'Ditimbang di depanmu',
        message: 'Kamu lihat timbangan dan harganya sebelum bayar.',
      },
      done: {
        title: 'Kembali bersih dan rapi',
        message: 'Pantau setiap tahap, dan chat dengan laundry serta kurirmu.',
      },
    },
  },
  signIn: {
    title: 'Selamat datang',
    submit: 'Masuk',
    sendCode: 'Masuk dengan kode',
    codeTitle: 'Masuk dengan kode',
    newUser: 'Baru di Lipat?',
  },
  signUp: {
    title: 'Buat akun',
    submit: 'Daftar',
    role: 'Mau pakai Lipat untuk apa?',
    roles: {
      customer: { title: 'Saya mau laundry', subtitle: 'Dijemput dan diantar kembali' },
      partner: { title: 'Saya punya usaha laundry', subtitle: 'Dapat pesanan dari sekitarmu' },
      courier: { title: 'Saya mau jadi kurir', subtitle: 'Dibayar untuk tiap perjalanan' },
    },
    reviewNotice: 'Tim kami meninjau pendaftaranmu dulu. Sambil menunggu, kamu bisa melengkapi data.',
  },
  code: {
    label: 'Kode enam angka',
    heading: 'Cek emailmu',
    sentToEmail: 'Kode enam angka sudah dikirim ke\n{{identifier}}\nKode berlaku 10 menit.',
    sentForPhone:
      'Kode dikirim lewat email, bukan SMS. Kalau {{identifier}} punya akun dengan alamat email, kodenya ada di sana.',
    incomplete: 'Masukkan keenam angkanya.',
    send: 'Kirim kode',
    resend: 'Kirim kode baru',
    resendIn: 'Kode baru dalam {{time}}',
    resent: 'Kode baru sudah dikirim',
    help: 'Belum dapat?',
    helpForEmail: 'Cek folder spam, dan pastikan alamat emailnya tidak salah ketik.',
    helpForPhone:
      'Cek folder spam dulu. Kalau akunmu belum punya email, tim bantuan bisa memberimu kode untuk dimasukkan di sini.',
  },
  forgotPassword: {
    link: 'Lupa kata sandi?',
    title: 'Atur ulang kata sandi',
    heading: 'Yuk, masuk lagi',
    message: 'Kami kirim kode ke email akunmu. Setelah itu, buat kata sandi baru.',
    submit: 'Simpan dan masuk',
  },
};
