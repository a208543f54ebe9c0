import type { ScreenGroup } from '../types';

export type CourierParamList = Record<never, never>;

export const courierScreens: ScreenGroup = {};
