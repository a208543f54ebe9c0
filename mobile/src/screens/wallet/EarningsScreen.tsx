import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSkeleton, ChipGroup, EmptyState, QueryView, Screen, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useCurrentUser } from '../../queries/session';
import { useShop } from '../../queries/shop';
import { useEarnings, useTransactions } from '../../queries/wallet';
import type { EarningsPeriod } from '../../services/api/generated';
import { EarningsCard } from './EarningsCard';
import { TransactionList } from './history/TransactionList';
import { AvailableBalanceCard } from './shared/AvailableBalanceCard';

const PERIODS: EarningsPeriod[] = ['week', 'month', 'year'];

function EarningsHeader({ name }: { name: string | undefined }) {
  const { t } = useTranslation();
  return <TabHeader eyebrow={name} title={t('wallet.earnings.title')} trailing={<NotificationBell />} />;
}

function ShopEarningsHeader() {
  return <EarningsHeader name={useShop().data?.name} />;
}

export function EarningsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isPartner = user.role === 'partner';
  const [period, setPeriod] = useState<EarningsPeriod>('week');
  const earningsQuery = useEarnings(period);
  // When neither query has data, the list's error state stands for both.
  const hasSummary = Boolean(useTransactions().data ?? earningsQuery.data) || earningsQuery.isFetching;

  return (
    <Screen header={isPartner ? <ShopEarningsHeader /> : <EarningsHeader name={user.name} />}>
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
              <QueryView query={earningsQuery} skeleton={<ChartSkeleton />} isInline>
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
