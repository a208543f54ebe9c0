import { AccountStatusScreen } from '../../screens/account/AccountStatusScreen';
import { accountScreens } from '../groups/account';
import { messagingScreens } from '../groups/messaging';
import { photosScreens } from '../groups/photos';
import type { ScreenGroup } from '../types';

export const sharedScreens: ScreenGroup = { ...accountScreens, ...messagingScreens, ...photosScreens };

export const accountStatusScreens: ScreenGroup = {
  AccountStatus: { component: AccountStatusScreen, path: 'account-status' },
};
