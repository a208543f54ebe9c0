import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSkeleton, ChipGroup, EmptyState, QueryView, Screen } from '../../components';
import { useCurrentUser } from '../../queries/session';
import { useEarnings, useTransactions } from '../../queries/wallet';
import type { EarningsPeriod } from '../../services/api/generated';
import { CourierHeader } from '../courier/CourierHeader';
import { PartnerHeader } from '../partner/PartnerHeader';
import { EarningsCard } from './EarningsCard';
import { TransactionList } from './history/TransactionList';
import { AvailableBalanceCard, AvailableBalanceSkeleton } from './shared/AvailableBalanceCard';

const PERIODS: EarningsPeriod[] = ['week', 'month', 'year'];

export function EarningsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPartner = useCurrentUser().role === 'partner';
  const Header = isPartner ? PartnerHeader : CourierHeader;
  const [period, setPeriod] = useState<EarningsPeriod>('week');
  const earningsQuery = useEarnings(period);
  const transactions = useTransactions().data;
  const isHistoryEmpty = transactions?.pages[0]?.items.length === 0;
  // When neither query has data, the list's error state stands for both.
  const hasSummary = Boolean(transactions ?? earningsQuery.data) || earningsQuery.isFetching;

  return (
    <Screen header={<Header title={t('wallet.earnings.title')} />}>
      <TransactionList
        header={
          !isHistoryEmpty && (
            <>
              <ChipGroup
                label={t('wallet.earnings.period')}
                options={PERIODS.map((value) => ({ value, label: t(`wallet.earnings.periods.${value}`) }))}
                value={period}
                onChange={setPeriod}
              />
              {hasSummary && (
                <QueryView
                  query={earningsQuery}
                  skeleton={
                    <>
                      <ChartSkeleton />
                      <AvailableBalanceSkeleton />
                    </>
                  }
                  isInline
                >
                  {(earnings) => (
                    <>
                      <EarningsCard earnings={earnings} />
                      <AvailableBalanceCard />
                    </>
                  )}
                </QueryView>
              )}
            </>
          )
        }
        empty={
          <EmptyState
            illustration="wallet"
            title={t('wallet.earnings.emptyTitle')}
            message={t(`wallet.earnings.emptyMessage.${isPartner ? 'partner' : 'courier'}`)}
            action={{
              label: t(isPartner ? 'partner.incoming.view' : 'courier.findJobs'),
              onPress: () => navigation.navigate('Tabs', { screen: isPartner ? 'Incoming' : 'Jobs' }),
            }}
          />
        }
      />
    </Screen>
  );
}
