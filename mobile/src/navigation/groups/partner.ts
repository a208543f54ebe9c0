import type { ScreenGroup } from '../types';

export type PartnerParamList = {
  ShopSetup: undefined;
};

export const partnerScreens: ScreenGroup = {};
