import type { ScreenGroup } from '../types';

export type WalletParamList = {
  Payment: { orderId: string };
  Receipt: { orderId: string };
  TopUp: { amount?: number } | undefined;
  Withdraw: undefined;
  TransactionDetail: { transactionId: string };
};

export const walletScreens: ScreenGroup = {};
