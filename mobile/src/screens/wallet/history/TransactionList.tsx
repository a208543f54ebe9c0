import type { ReactElement, ReactNode } from 'react';

import {
  Card,
  CircleSkeleton,
  Column,
  PagedList,
  SectionLabelSkeleton,
  SkeletonRow,
  TextSkeleton,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { invalidateTags } from '../../../queries/queryClient';
import { useTransactions } from '../../../queries/wallet';
import type { TransactionType } from '../../../services/api/generated';
import { TransactionRow } from './TransactionRow';

type TransactionListProps = { types?: TransactionType[]; header: ReactNode; empty: ReactElement };

export function TransactionGroupsSkeleton() {
  const row = <SkeletonRow leading={<CircleSkeleton />} trailing={<TextSkeleton width={72} />} />;
  return [0, 1].map((index) => (
    <Column key={index} gap="md">
      <SectionLabelSkeleton width="22%" />
      <Card isDivided>
        {row}
        {row}
      </Card>
    </Column>
  ));
}

export function TransactionList({ types, header, empty }: TransactionListProps) {
  const { formatDay } = useFormat();
  return (
    <PagedList
      query={useTransactions({ type: types })}
      variant="rows"
      header={header}
      skeleton={<TransactionGroupsSkeleton />}
      empty={empty}
      onRefresh={() => invalidateTags('wallet')}
      getGroupLabel={(transaction) => formatDay(transaction.createdAt)}
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
    />
  );
}
