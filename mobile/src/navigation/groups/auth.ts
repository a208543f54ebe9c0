import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenGroup } from '../types';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
};

export const authScreens: ScreenGroup = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
};
