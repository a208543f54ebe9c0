import { useTranslation } from 'react-i18next';

import { QueryView, Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useTransaction } from '../../queries/wallet';
import type { TransactionResponse } from '../../services/api/generated';
import { TransactionSkeleton } from './history/TransactionSkeleton';
import { TransactionSummary } from './history/TransactionSummary';
import { PendingCheckout } from './shared/PendingCheckout';
import { CancelTopupButton } from './topup/CancelTopupButton';
import { TransferInstructions } from './topup/TransferInstructions';

function isPendingTopup(transaction: TransactionResponse | undefined): boolean {
  return transaction?.type === 'topup' && transaction.state === 'pending';
}

function renderTransaction(transaction: TransactionResponse) {
  if (!isPendingTopup(transaction)) return <TransactionSummary transaction={transaction} />;
  if (transaction.method === 'bank_transfer') return <TransferInstructions topup={transaction} />;
  return <PendingCheckout {...transaction} cancelButton={<CancelTopupButton topupId={transaction.id} />} />;
}

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const query = useTransaction(route.params.transactionId);
  return (
    <Screen
      header={<StackHeader title={t(isPendingTopup(query.data) ? 'wallet.topUp' : 'wallet.transaction.title')} />}
    >
      <QueryView query={query} skeleton={<TransactionSkeleton />}>
        {renderTransaction}
      </QueryView>
    </Screen>
  );
}
