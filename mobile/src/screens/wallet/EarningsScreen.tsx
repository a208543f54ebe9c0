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
  const isPartner = useCurrentUser().role === 'partner';
  const Header = isPartner ? PartnerHeader : CourierHeader;
  const [period, setPeriod] = useState<EarningsPeriod>('week');
  const earningsQuery = useEarnings(period);
  // When neither query has data, the list's error state stands for both.
  const hasSummary = Boolean(useTransactions().data ?? earningsQuery.data) || earningsQuery.isFetching;

  return (
    <Screen header={<Header title={t('wallet.earnings.title')} />}>
      <TransactionList
        header={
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
        }
        empty={
          <EmptyState
            illustration="wallet"
            title={t('wallet.earnings.emptyTitle')}
            message={t(`wallet.earnings.emptyMessage.${isPartner ? 'partner' : 'courier'}`)}
            isCompact
          />
        }
      />
    </Screen>
  );
}
