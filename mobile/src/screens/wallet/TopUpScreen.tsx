import { useTranslation } from 'react-i18next';

import { EmptyState, FooterSkeleton, QueryView, Screen, ScrollBody, StackHeader } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { useConfig } from '../../queries/config';
import { useWallet, useWalletConfig } from '../../queries/wallet';
import type { TransactionResponse } from '../../services/api/generated';
import { useOpenCheckout } from './shared/useOpenCheckout';
import { TopupForm } from './topup/TopupForm';
import { TopupSkeleton } from './topup/TopupSkeleton';

export function TopUpScreen({ navigation, route }: ScreenProps<'TopUp'>) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const wallet = useWallet().data;
  const hasGateway = useConfig()?.hasPaymentGateway ?? false;
  const openCheckout = useOpenCheckout();

  function showTopup(topup: TransactionResponse): void {
    navigation.replace('TransactionDetail', { transactionId: topup.id });
    if (topup.checkoutUrl) openCheckout(topup.checkoutUrl);
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('wallet.topUp')}
          subtitle={wallet && `${t('wallet.balance')} ${formatRupiah(wallet.balance)}`}
        />
      }
    >
      <QueryView
        query={useWalletConfig()}
        skeleton={<TopupSkeleton hasGateway={hasGateway} />}
        footerSkeleton={<FooterSkeleton hasTotal />}
      >
        {(config) =>
          hasGateway || config.topupBanks.length > 0 ? (
            <TopupForm
              config={config}
              hasGateway={hasGateway}
              suggestedAmount={route.params?.amount}
              suggestedMethod={route.params?.method}
              onCreated={showTopup}
            />
          ) : (
            <ScrollBody>
              <EmptyState
                illustration="wallet"
                title={t('wallet.topup.unavailableTitle')}
                message={t('wallet.topup.unavailableMessage')}
                action={{ label: t('common.contactSupport'), onPress: () => navigation.navigate('Help') }}
              />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
