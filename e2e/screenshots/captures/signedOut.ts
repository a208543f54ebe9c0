import { en } from '../../../mobile/src/locales/en';
import { fillField, goOffline, pressButton, scrollToHeading } from '../harness/steps';
import type { Captures, Step } from '../harness/types';
import { createEmail } from '../scenarios/accounts';

const openSignIn = pressButton(en.auth.signIn.submit);
// The server limits code requests per identifier, so each request uses a new one.
const enterNewEmail: Step = (page) => fillField(en.auth.identifier, createEmail())(page);

export const signedOutCaptures: Captures = {
  welcome: { route: 'SignIn' },
  'welcome-weighing': { route: 'SignIn', steps: [scrollToHeading(en.auth.welcome.slides.weighing.title)] },
  'welcome-done': { route: 'SignIn', steps: [scrollToHeading(en.auth.welcome.slides.done.title)] },
  'sign-in': { route: 'SignIn', steps: [openSignIn] },
  'sign-in-refused': {
    route: 'SignIn',
    steps: [
      openSignIn,
      enterNewEmail,
      fillField(en.auth.password, 'wrong-password'),
      pressButton(en.auth.signIn.submit),
    ],
  },
  'sign-in-offline': { route: 'SignIn', steps: [openSignIn, goOffline] },
  'sign-in-code': {
    route: 'CodeSignIn',
    initialRoute: 'SignIn',
    steps: [openSignIn, enterNewEmail, pressButton(en.auth.signIn.sendCode)],
  },
  'sign-up': { route: 'SignUp' },
  'sign-up-invalid': { route: 'SignUp', steps: [pressButton(en.auth.signUp.submit)] },
  'forgot-password': { route: 'ForgotPassword' },
  'reset-password': {
    route: 'ResetPassword',
    initialRoute: 'ForgotPassword',
    steps: [enterNewEmail, pressButton(en.auth.code.send)],
  },
};
