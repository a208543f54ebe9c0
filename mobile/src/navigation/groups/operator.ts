import type { ScreenGroup } from '../types';

export type OperatorParamList = Record<never, never>;

export const operatorScreens: ScreenGroup = {};
