import { en } from '../../../mobile/src/locales/en';
import { fillField, pressButton, selectOption } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangeAccount } from '../scenarios/accounts';
import { addBalance, arrangeOrder, arrangeSeededOrder, failPayment, startPayment } from '../scenarios/orders';
import { arrangeSeededTransaction, arrangeTopup } from '../scenarios/wallet';

const NO_GATEWAY = { '/config': { hasPaymentGateway: false } };
const arrangePending = arrangeOrder('customer', 'weighed', { update: startPayment });
const arrangeUnpaid = arrangeOrder('customer', 'weighed', { update: addBalance });

export const customerWalletCaptures: Captures = {
  wallet: { route: 'Wallet', hasDataStates: true },
  'wallet-empty': { route: 'Wallet', arrange: arrangeAccount('customer') },
  'wallet-no-match': {
    route: 'Wallet',
    arrange: arrangeUnpaid,
    steps: [selectOption(en.wallet.history.filters.refunds)],
  },
  transactions: { route: 'Transactions', hasDataStates: true },
  'transactions-empty': { route: 'Transactions', arrange: arrangeAccount('customer') },
  payment: { route: 'Payment', arrange: arrangeUnpaid, hasDataStates: true },
  'payment-no-balance': { route: 'Payment', arrange: arrangeOrder('customer', 'weighed') },
  'payment-no-gateway': { route: 'Payment', arrange: arrangeUnpaid, responseFieldsByPath: NO_GATEWAY },
  'payment-processing': {
    route: 'Payment',
    arrange: arrangeUnpaid,
    pendingUrl: /\/pay$/,
    steps: [pressButton(en.wallet.payment.payNow)],
  },
  'payment-pending': { route: 'Payment', arrange: arrangePending },
  'payment-abandon': { route: 'Payment', arrange: arrangePending, steps: [pressButton(en.wallet.payment.abandon)] },
  'payment-failed': { route: 'Payment', arrange: arrangeOrder('customer', 'weighed', { update: failPayment }) },
  'payment-paid': { route: 'Payment', arrange: arrangeSeededOrder('customer', 'washing') },
  'payment-not-due': { route: 'Payment', arrange: arrangeOrder('customer', 'requested') },
  receipt: { route: 'Receipt', arrange: arrangeSeededOrder('customer', 'delivered'), hasDataStates: true },
  'receipt-unpaid': { route: 'Receipt', arrange: arrangeUnpaid },
  'receipt-minimum': { route: 'Receipt', arrange: arrangeOrder('customer', 'paid', { estimatedKg: 3, weightKg: 2.5 }) },
  'top-up': { route: 'TopUp', hasDataStates: true },
  'top-up-no-gateway': { route: 'TopUp', responseFieldsByPath: NO_GATEWAY },
  'top-up-unavailable': {
    route: 'TopUp',
    responseFieldsByPath: { ...NO_GATEWAY, '/wallet/config': { topupBanks: [] } },
  },
  'top-up-transfer': { route: 'TransactionDetail', arrange: arrangeTopup('bank_transfer'), hasDataStates: true },
  'top-up-checkout': { route: 'TransactionDetail', arrange: arrangeTopup('external') },
  'top-up-rejected': {
    route: 'TransactionDetail',
    arrange: arrangeTopup('bank_transfer', 'The amount does not match'),
  },
  'top-up-done': { route: 'TransactionDetail', arrange: arrangeSeededTransaction('customer', 'topup') },
  refund: { route: 'TransactionDetail', arrange: arrangeSeededTransaction('customer', 'refund') },
  withdraw: { route: 'Withdraw', hasDataStates: true },
  'withdraw-invalid': { route: 'Withdraw', steps: [pressButton(en.common.continue)] },
  'withdraw-confirm': {
    route: 'Withdraw',
    steps: [
      fillField(en.wallet.amount, '10000'),
      selectOption('BCA'),
      fillField(en.wallet.transfer.accountNumber, '1234567890'),
      pressButton(en.common.continue),
    ],
  },
};
