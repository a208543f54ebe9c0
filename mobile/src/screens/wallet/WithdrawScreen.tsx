import { useTranslation } from 'react-i18next';

import { FormSkeleton, QueryView, Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { getPageItems } from '../../queries/cursorQuery';
import { useTransactions, useWallet, useWalletConfig } from '../../queries/wallet';
import { WithdrawalForm } from './withdrawal/WithdrawalForm';

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>) {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  const configQuery = useWalletConfig();
  const previousWithdrawals = getPageItems(useTransactions({ type: ['withdrawal'] }).data);

  return (
    <Screen header={<StackHeader title={t('wallet.withdraw')} />}>
      <QueryView query={walletQuery} skeleton={<FormSkeleton />}>
        {(wallet) => (
          <QueryView query={configQuery} skeleton={<FormSkeleton />}>
            {(config) => (
              <WithdrawalForm
                balance={wallet.balance}
                banks={config.withdrawalBanks}
                lastWithdrawal={previousWithdrawals.find(({ state }) => state !== 'rejected')}
                onCreated={({ id }) => navigation.replace('TransactionDetail', { transactionId: id })}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
