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

function renderTransaction(transaction: TransactionResponse) {
  if (transaction.type !== 'topup' || transaction.state !== 'pending') {
    return <TransactionSummary transaction={transaction} />;
  }
  if (transaction.method === 'bank_transfer') return <TransferInstructions topup={transaction} />;
  return <PendingCheckout {...transaction} cancelButton={<CancelTopupButton topupId={transaction.id} />} />;
}

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const query = useTransaction(route.params.transactionId);
  return (
    <Screen
      header={<StackHeader title={t(query.data?.type === 'topup' ? 'wallet.topUp' : 'wallet.transaction.title')} />}
    >
      <QueryView query={query} skeleton={<TransactionSkeleton />}>
        {renderTransaction}
      </QueryView>
    </Screen>
  );
}
