import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, EmptyState, PagedList, Screen, StackHeader } from '../../components';
import { OrderCardsSkeleton } from '../../components/orders/OrderCardsSkeleton';
import type { ScreenProps } from '../../navigation/types';
import { useComplaints } from '../../queries/complaints';
import { useCurrentUser } from '../../queries/session';
import type { ComplaintStatus } from '../../services/api/generated';
import { ComplaintCard } from './ComplaintCard';

const STATUS_FILTERS = [undefined, 'open', 'in_review', 'resolved', 'rejected'] as const;

export function ComplaintsScreen({ navigation }: ScreenProps<'Complaints'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [status, setStatus] = useState<ComplaintStatus>();
  const isCustomer = user.role === 'customer';
  const options = STATUS_FILTERS.map((value) => ({
    value,
    label: t(value ? `complaints.statuses.${value}` : 'common.all'),
  }));
  const ordersAction = {
    label: t('complaints.list.viewOrders'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }),
  };

  const emptyState = status ? (
    <EmptyState
      illustration="search"
      title={t('complaints.list.noMatchTitle')}
      message={t('complaints.list.noMatchMessage')}
      action={{ label: t('common.seeAll'), onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyState
      illustration="complaints"
      title={t('complaints.list.emptyTitle')}
      message={t('complaints.list.emptyMessage')}
      action={isCustomer && user.status === 'active' ? ordersAction : undefined}
    />
  );
  return (
    <Screen header={<StackHeader title={t(isCustomer ? 'account.profile.complaints' : 'account.profile.reports')} />}>
      <PagedList
        query={useComplaints({ status })}
        header={<ChipGroup label={t('complaints.list.filter')} options={options} value={status} onChange={setStatus} />}
        renderItem={(complaint) => <ComplaintCard complaint={complaint} />}
        skeleton={<OrderCardsSkeleton />}
        empty={emptyState}
      />
    </Screen>
  );
}
