import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, ScrollBody, SwitchRow } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateMe } from '../../queries/account';
import { configQueryOptions } from '../../queries/config';
import { useActiveJobCount } from '../../queries/jobs';
import { useCurrentUser } from '../../queries/session';
import { useJobAreaStore } from '../../store/jobArea';
import { CourierHeader } from './CourierHeader';
import { OfferList } from './offers/OfferList';
import { JobCardsSkeleton } from './shared/JobCardsSkeleton';

export function JobsScreen() {
  const { t } = useTranslation();
  const courier = useCurrentUser();
  const isConnected = useIsOnline();
  const configQuery = useQuery(configQueryOptions);
  const areaName = useJobAreaStore((state) => state.area?.name);
  const jobCount = useActiveJobCount();
  const update = useUpdateMe();

  const isSwitchOn = update.isPending ? Boolean(update.variables.isOnline) : courier.isOnline;
  const setAvailability = (isOnline: boolean) => update.mutate({ isOnline });
  // "You are online" would contradict the offline banner.
  const onDutyTitle = t(isConnected ? 'courier.availability.online' : 'courier.availability.onDuty');
  const idleText = t(isSwitchOn ? 'courier.availability.idle' : 'courier.availability.paused');
  const workloadText = jobCount > 0 ? t('courier.availability.jobCount', { count: jobCount }) : idleText;

  const header = (
    <CourierHeader title={t('courier.offers.title')}>
      <SwitchRow
        isOnHeader
        title={isSwitchOn ? onDutyTitle : t('courier.availability.offline')}
        subtitle={isConnected ? workloadText : t('courier.availability.disconnected')}
        value={isSwitchOn}
        onValueChange={setAvailability}
        isDisabled={!isConnected}
      />
    </CourierHeader>
  );

  return (
    <Screen header={header}>
      {courier.isOnline ? (
        <QueryView query={configQuery} skeleton={<JobCardsSkeleton />}>
          {/* The key discards the scroll position and any location failure when the area changes. */}
          {({ region }) => <OfferList key={areaName} region={region} />}
        </QueryView>
      ) : (
        <ScrollBody>
          <EmptyState
            illustration="pickup"
            title={t('courier.availability.emptyTitle')}
            message={t('courier.availability.emptyMessage')}
            action={{
              label: t('courier.availability.goOnline'),
              onPress: () => setAvailability(true),
              isPending: update.isPending,
              disabledReason: isConnected ? null : t('courier.availability.needsConnection'),
            }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
