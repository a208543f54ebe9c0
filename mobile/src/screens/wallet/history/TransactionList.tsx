import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { invalidateTags } from '../../../queries/queryClient';
import { useTransactions } from '../../../queries/wallet';
import type { TransactionType } from '../../../services/api/generated';
import { TransactionRow } from './TransactionRow';

type TransactionListProps = { types?: TransactionType[]; header: ReactNode; empty: ReactElement };

export function TransactionList({ types, header, empty }: TransactionListProps) {
  const { formatDay } = useFormat();
  return (
    <PagedList
      query={useTransactions({ type: types })}
      variant="rows"
      header={header}
      empty={empty}
      onRefresh={() => invalidateTags('wallet')}
      getGroupLabel={(transaction) => formatDay(transaction.createdAt)}
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
    />
  );
}
