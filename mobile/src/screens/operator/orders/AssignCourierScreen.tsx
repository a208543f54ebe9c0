import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  ChipGroup,
  ChipsSkeleton,
  EmptyState,
  IconRowsSkeleton,
  ListRow,
  PagedList,
  QueryView,
  Screen,
  SearchField,
  StackHeader,
} from '../../../components';
import { useIsNarrowWindow } from '../../../components/primitives/useIsNarrowWindow';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { useAssignableCouriers } from '../../../queries/operatorOrders';
import { useOrder } from '../../../queries/orders';
import type { AssignableCourier } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { AssignCourierSheet } from './AssignCourierSheet';

const TONE_BY_STATE = { current: 'warning', online: 'success', offline: 'muted' } as const;

type CourierRowProps = { courier: AssignableCourier; isCurrent: boolean; onSelect: () => void };

function CourierRow({ courier, isCurrent, onSelect }: CourierRowProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const presence = courier.isOnline ? 'online' : 'offline';
  const state = isCurrent ? 'current' : presence;
  const count = courier.activeJobCount;
  const workload = count === 0 ? t('operator.couriers.idle') : t('operator.couriers.jobCount', { count });
  return (
    <ListRow
      leading={<Avatar name={courier.name} photoUrl={courier.photoUrl} />}
      title={courier.name}
      titleLines={2}
      subtitle={joinDetails(courier.vehiclePlate, workload)}
      trailing={<Badge tone={TONE_BY_STATE[state]} label={t(`operator.couriers.${state}`)} />}
      onPress={isCurrent ? undefined : onSelect}
      hasChevron={!isCurrent && !isNarrowWindow}
    />
  );
}

export function AssignCourierScreen({ navigation, route }: ScreenProps<'AssignCourier'>) {
  const { t } = useTranslation();
  const orderQuery = useOrder(route.params.orderId);
  const [searchText, setSearchText] = useState('');
  const [isOnline, setIsOnline] = useState<true | undefined>(true);
  const [selectedCourier, setSelectedCourier] = useState<AssignableCourier | null>(null);
  const couriersQuery = useAssignableCouriers({ query: useDebouncedValue(searchText.trim()), isOnline });
  const options = [
    { value: true, label: t('operator.couriers.online') },
    { value: undefined, label: t('common.all') },
  ] as const;
  const rowsSkeleton = <IconRowsSkeleton count={4} />;

  function clearFilters(): void {
    setSearchText('');
    setIsOnline(undefined);
  }

  const emptyAction =
    isOnline || searchText
      ? { label: t('common.seeAll'), onPress: clearFilters }
      : { label: t('common.goBack'), onPress: navigation.goBack };
  const header = (
    <StackHeader title={t('operator.couriers.title')} subtitle={orderQuery.data?.code}>
      <SearchField label={t('operator.couriers.search')} value={searchText} onChangeText={setSearchText} />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <QueryView
        query={orderQuery}
        skeleton={
          <>
            <ChipsSkeleton widths={[76, 48]} />
            {rowsSkeleton}
          </>
        }
      >
        {(order) => (
          <>
            <PagedList
              variant="rows"
              skeleton={rowsSkeleton}
              query={couriersQuery}
              header={
                <ChipGroup
                  label={t('operator.couriers.filter')}
                  options={options}
                  value={isOnline}
                  onChange={setIsOnline}
                />
              }
              renderItem={(courier) => (
                <CourierRow
                  courier={courier}
                  isCurrent={courier.id === order.courierId}
                  onSelect={() => setSelectedCourier(courier)}
                />
              )}
              empty={
                <EmptyState
                  illustration="search"
                  title={t('operator.couriers.emptyTitle')}
                  message={t(isOnline ? 'operator.couriers.emptyOnlineMessage' : 'operator.couriers.emptyMessage')}
                  action={emptyAction}
                />
              }
            />
            {selectedCourier && (
              <AssignCourierSheet order={order} courier={selectedCourier} onClose={() => setSelectedCourier(null)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
