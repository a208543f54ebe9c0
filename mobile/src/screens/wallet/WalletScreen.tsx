import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, EmptyState, IconRowsSkeleton, ListRow, Screen } from '../../components';
import { useIsShortWindow } from '../../components/primitives/useIsShortWindow';
import { getPageItems } from '../../queries/cursorQuery';
import { useTransactions, useWallet } from '../../queries/wallet';
import type { TransactionType } from '../../services/api/generated';
import { TransactionList } from './history/TransactionList';
import { PendingTopupCard } from './topup/PendingTopupCard';
import { WalletHeader } from './WalletHeader';

const FILTERS = ['all', 'topups', 'payments', 'refunds', 'withdrawals'] as const;
type Filter = (typeof FILTERS)[number];

const TYPES_BY_FILTER: Record<Filter, TransactionType[] | undefined> = {
  all: undefined,
  topups: ['topup'],
  payments: ['payment'],
  refunds: ['refund', 'claim_payout'],
  withdrawals: ['withdrawal'],
};

export function WalletScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const [filter, setFilter] = useState<Filter>('all');
  const { data: wallet, isLoading: isWalletLoading } = useWallet();
  const hasNoTransactions = useTransactions({}).data?.pages[0]?.items.length === 0;
  const [pendingTopup] = getPageItems(useTransactions({ type: ['topup'], state: 'pending', limit: 1 }).data);

  const listHeader = (
    <>
      {pendingTopup && <PendingTopupCard topup={pendingTopup} />}
      {isWalletLoading && <IconRowsSkeleton count={1} />}
      {wallet && wallet.balance > 0 && (
        <Card>
          <ListRow
            icon="arrow-up"
            title={t('wallet.withdraw')}
            subtitle={t('wallet.withdrawHint')}
            onPress={() => navigation.navigate('Withdraw')}
          />
        </Card>
      )}
      {!hasNoTransactions && (
        <ChipGroup
          label={t('wallet.history.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`wallet.history.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );
  const emptyState =
    filter === 'all' ? (
      <EmptyState
        illustration="wallet"
        title={t('wallet.history.emptyTitle')}
        message={t('wallet.history.emptyMessage')}
        action={{ label: t('wallet.history.firstTopup'), onPress: () => navigation.navigate('TopUp') }}
      />
    ) : (
      <EmptyState
        illustration="search"
        title={t('wallet.history.noMatchTitle')}
        message={t('wallet.history.noMatchMessage')}
        // In a short window the tab bar would cover the button, and the chips above reset the filter too.
        action={isShortWindow ? undefined : { label: t('common.seeAll'), onPress: () => setFilter('all') }}
        isCompact
      />
    );

  return (
    <Screen header={<WalletHeader wallet={wallet} isLoading={isWalletLoading} />}>
      <TransactionList types={TYPES_BY_FILTER[filter]} header={listHeader} empty={emptyState} />
    </Screen>
  );
}
