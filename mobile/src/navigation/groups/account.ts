import type { ScreenGroup } from '../types';

export type AccountParamList = {
  EditProfile: undefined;
  Settings: undefined;
  Help: undefined;
  AccountStatus: undefined;
};

export const accountScreens: ScreenGroup = {};
