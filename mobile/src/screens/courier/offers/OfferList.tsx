import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, triggerHaptic } from '../../../components';
import { useAcceptJob, useOpenJobs } from '../../../queries/jobs';
import type { OrderSummary } from '../../../services/api/generated';
import { JobCardsSkeleton } from '../shared/JobCardsSkeleton';
import { OfferCard } from './OfferCard';
import { SearchOriginBar } from './SearchOriginBar';
import { useSearchOrigin, type Region } from './useSearchOrigin';

export function OfferList({ region }: { region: Region }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useSearchOrigin(region);
  const query = useOpenJobs(origin.point);
  // The list owns the mutation, because a live update can unmount a row before its response arrives.
  const acceptance = useAcceptJob();

  function openJob(order: OrderSummary): void {
    triggerHaptic('success');
    navigation.navigate('OrderDetail', { orderId: order.id });
  }

  function refreshOffers(): Promise<unknown> {
    origin.refreshPosition();
    return query.refetch();
  }

  return (
    <PagedList
      query={query}
      onRefresh={refreshOffers}
      header={<SearchOriginBar origin={origin} city={region.name} />}
      skeleton={<JobCardsSkeleton />}
      empty={
        <EmptyState
          illustration="jobs"
          title={t('courier.offers.emptyTitle')}
          message={t('courier.offers.emptyMessage')}
          action={{ label: t('courier.offers.changeArea'), onPress: () => navigation.navigate('JobArea') }}
        />
      }
      renderItem={(job) => (
        <OfferCard
          job={job}
          isAccepting={acceptance.isPending && acceptance.variables === job.id}
          onAccept={() => acceptance.mutate(job.id, { onSuccess: openJob })}
          isFromDevice={origin.isDevice}
        />
      )}
    />
  );
}
