import { PaymentScreen } from '../../screens/wallet/PaymentScreen';
import { ReceiptScreen } from '../../screens/wallet/ReceiptScreen';
import { TopUpScreen } from '../../screens/wallet/TopUpScreen';
import { TransactionDetailScreen } from '../../screens/wallet/TransactionDetailScreen';
import { TransactionsScreen } from '../../screens/wallet/TransactionsScreen';
import { WithdrawScreen } from '../../screens/wallet/WithdrawScreen';
import type { TopupRequest } from '../../services/api/generated';
import type { ScreenGroup } from '../types';

export type WalletParamList = {
  Payment: { orderId: string };
  Receipt: { orderId: string };
  TopUp: { amount?: number; method?: TopupRequest['method'] } | undefined;
  Withdraw: undefined;
  Transactions: undefined;
  TransactionDetail: { transactionId: string };
};

export const walletScreens: ScreenGroup = {
  Payment: { component: PaymentScreen, path: 'orders/:orderId/pay' },
  Receipt: { component: ReceiptScreen, path: 'orders/:orderId/receipt' },
  TopUp: { component: TopUpScreen, path: 'wallet/top-up', parse: { amount: Number } },
  Withdraw: { component: WithdrawScreen, path: 'wallet/withdraw' },
  Transactions: { component: TransactionsScreen, path: 'wallet/transactions' },
  TransactionDetail: { component: TransactionDetailScreen, path: 'wallet/transactions/:transactionId' },
};
