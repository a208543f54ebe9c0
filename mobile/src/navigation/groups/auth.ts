import type { SentCode } from '../../queries/auth';
import { CodeSignInScreen } from '../../screens/auth/CodeSignInScreen';
import { EntryScreen } from '../../screens/auth/EntryScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import type { ScreenGroup } from '../types';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  CodeSignIn: SentCode;
  ForgotPassword: { identifier: string } | undefined;
  ResetPassword: SentCode;
};

export const authScreens: ScreenGroup = {
  SignIn: { component: EntryScreen, path: 'sign-in' },
  SignUp: { component: SignUpScreen, path: 'sign-up' },
  CodeSignIn: { component: CodeSignInScreen },
  ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password' },
  ResetPassword: { component: ResetPasswordScreen },
};
