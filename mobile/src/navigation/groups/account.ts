import type { SentCode } from '../../queries/auth';
import { AccountOrdersScreen } from '../../screens/account/AccountOrdersScreen';
import { ChangeEmailScreen } from '../../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../../screens/account/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { HelpScreen } from '../../screens/account/HelpScreen';
import { LicensesScreen } from '../../screens/account/LicensesScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import type { ScreenGroup } from '../types';

export type AccountParamList = {
  AccountStatus: undefined;
  AccountOrders: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  ConfirmEmail: SentCode;
  DeleteAccount: undefined;
  EditProfile: undefined;
  Help: undefined;
  Licenses: undefined;
  Settings: undefined;
};

export const accountScreens: ScreenGroup = {
  AccountOrders: { component: AccountOrdersScreen, path: 'account-status/orders' },
  ChangeEmail: { component: ChangeEmailScreen, path: 'profile/email' },
  ChangePassword: { component: ChangePasswordScreen, path: 'profile/password' },
  ConfirmEmail: { component: ConfirmEmailScreen },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
  EditProfile: { component: EditProfileScreen, path: 'profile/edit' },
  Help: { component: HelpScreen, path: 'help' },
  Licenses: { component: LicensesScreen, path: 'settings/licenses' },
  Settings: { component: SettingsScreen, path: 'settings' },
};
