import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useWallet } from '../../queries/wallet';
import { TransactionGroupsSkeleton, TransactionList } from './history/TransactionList';
import { AvailableBalanceCard, AvailableBalanceSkeleton } from './shared/AvailableBalanceCard';

function TransactionsSkeleton() {
  return (
    <>
      <AvailableBalanceSkeleton />
      <TransactionGroupsSkeleton />
    </>
  );
}

/** The wallet outside the tabs, which a suspended user does not have. */
export function TransactionsScreen({ navigation }: ScreenProps<'Transactions'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('wallet.title')} />}>
      <QueryView query={useWallet()} skeleton={<TransactionsSkeleton />}>
        {() => (
          <TransactionList
            header={<AvailableBalanceCard />}
            empty={
              <EmptyState
                illustration="wallet"
                title={t('wallet.history.emptyTitle')}
                message={t('wallet.withdrawal.emptyMessage')}
                action={{ label: t('common.goBack'), onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
