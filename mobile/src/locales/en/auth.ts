export const auth = {
  tagline: 'Picked up, weighed at your door, back folded.',
  offline: 'Reconnect to continue.',
  name: 'Your name',
  nameRequired: 'Enter your name.',
  identifier: 'Phone number or e-mail',
  identifierRequired: 'Enter your phone number or e-mail.',
  password: 'Password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordRequired: 'Enter your password.',
  passwordRule: 'Use at least {{length}} characters.',
  passwordOptional: 'Optional. Without one, you sign in with a code by e-mail.',
  welcome: {
    slides: {
      pickup: {
        title: 'We pick it up',
        message: 'Choose a laundry near you and a time. A courier comes to your door.',
      },
      weighing: {
        title: 'Weighed in front of you',
        message: 'You see the scale and the price before you pay.',
      },
      done: {
        title: 'Back clean and folded',
        message: 'Follow every step, and chat with your courier and the laundry staff.',
      },
    },
  },
  signIn: {
    title: 'Welcome back',
    submit: 'Sign in',
    sendCode: 'Send me a one-time code',
    codeTitle: 'Sign in with a code',
    newUser: 'New to Lipat?',
  },
  signUp: {
    title: 'Create an account',
    submit: 'Create account',
    role: 'How will you use Lipat?',
    roles: {
      customer: { title: 'I need laundry done', subtitle: 'Picked up and brought back' },
      partner: { title: 'I run a laundry', subtitle: 'Get orders from people nearby' },
      courier: { title: 'I want to be a courier', subtitle: 'Earn on every trip' },
    },
    reviewNotice: 'Our team reviews your application before you start. You can add your details while you wait.',
  },
  code: {
    label: 'Six-digit code',
    heading: 'Check your e-mail',
    sentToEmail: 'We sent a code to\n{{identifier}}\nIt works for 10 minutes.',
    sentForPhone:
      'Codes come by e-mail, not SMS. If {{identifier}} has an account with an e-mail address, we sent the code there.',
    incomplete: 'Enter all six digits.',
    send: 'Send code',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    resent: 'We sent a new code',
    help: 'No code?',
    helpForEmail: 'Look in your spam folder, and check the address for a typo.',
    helpForPhone:
      'Look in your spam folder first. If your account has no e-mail address, support can give you a code to enter here.',
  },
  forgotPassword: {
    link: 'Forgot password?',
    title: 'Reset password',
    heading: 'Let’s get you back in',
    message: 'We will send a code to your account’s e-mail address. Then you choose a new password.',
    submit: 'Save and sign in',
  },
};
