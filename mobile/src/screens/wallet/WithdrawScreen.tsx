import { useTranslation } from 'react-i18next';

import { FooterSkeleton, QueryView, Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { getPageItems } from '../../queries/cursorQuery';
import { useTransactions, useWallet, useWalletConfig } from '../../queries/wallet';
import { WithdrawalForm } from './withdrawal/WithdrawalForm';
import { WithdrawalSkeleton } from './withdrawal/WithdrawalSkeleton';

export function WithdrawScreen({ navigation }: ScreenProps<'Withdraw'>) {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  const configQuery = useWalletConfig();
  const previousWithdrawals = getPageItems(useTransactions({ type: ['withdrawal'] }).data);
  const skeletonProps = { skeleton: <WithdrawalSkeleton />, footerSkeleton: <FooterSkeleton /> };

  return (
    <Screen header={<StackHeader title={t('wallet.withdraw')} />}>
      <QueryView query={walletQuery} {...skeletonProps}>
        {(wallet) => (
          <QueryView query={configQuery} {...skeletonProps}>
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
