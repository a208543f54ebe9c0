import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, EmptyState, Notice, PagedList, SectionLabel } from '../../../components';
import { DEFAULT_UNIT_BY_KIND, SERVICE_KINDS } from '../../../constants/serviceKinds';
import { getPageItems } from '../../../queries/cursorQuery';
import { useOffers } from '../../../queries/partners';
import type { OfferResponse, OfferSort, OrderSummary, ServiceKind } from '../../../services/api/generated';
import type { Point } from '../../../utils/point';
import { getInitialLoad } from '../booking/load';
import { LoadStepper } from '../booking/LoadStepper';
import { useAddressAction } from '../partners/useAddressAction';
import { OffersSkeleton } from './CompareSkeleton';
import { OfferCard } from './OfferCard';

const SORT_ORDERS: OfferSort[] = ['price', 'ready_time', 'rating', 'distance'];

type OfferListProps = { origin: Point; initialKind: ServiceKind; sourceOrder: OrderSummary | undefined };

export function OfferList({ origin: { lat, lng }, initialKind, sourceOrder }: OfferListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addressAction = useAddressAction();
  const [kind, setKind] = useState(initialKind);
  const [load, setLoad] = useState(getInitialLoad(sourceOrder));
  const [sort, setSort] = useState<OfferSort>('price');
  const query = useOffers({ lat, lng, kind, sort, ...load }, sourceOrder?.partnerId);
  const offers = getPageItems(query.data);
  const hasNoOffers = query.isSuccess && offers.length === 0;
  // Shops may price one kind by different units, and each unit needs its own quantity.
  const units = new Set([DEFAULT_UNIT_BY_KIND[kind], ...offers.map(({ unit }) => unit)]);

  function openOrderForm({ partnerId, id: serviceId }: OfferResponse): void {
    navigation.navigate('NewOrder', { partnerId, serviceId, sourceOrderId: sourceOrder?.id, ...load });
  }

  const header = (
    <>
      {sourceOrder && <Notice message={t('booking.compare.detailsKept', { name: sourceOrder.partner.name })} />}
      <ChipGroup
        label={t('booking.compare.service')}
        options={SERVICE_KINDS.map((value) => ({ value, label: t(`common.services.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Card isDivided>
        {[...units].map((unit) => (
          <LoadStepper key={unit} kind={kind} unit={unit} load={load} onChange={setLoad} />
        ))}
      </Card>
      {!hasNoOffers && (
        <>
          <SectionLabel title={t('booking.compare.sortBy')} />
          <ChipGroup
            label={t('booking.compare.sortBy')}
            options={SORT_ORDERS.map((value) => ({ value, label: t(`booking.compare.sorts.${value}`) }))}
            value={sort}
            onChange={setSort}
          />
        </>
      )}
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      skeleton={<OffersSkeleton />}
      empty={
        <EmptyState
          illustration="search"
          title={t('booking.compare.emptyTitle')}
          message={t('booking.compare.emptyMessage')}
          action={addressAction}
        />
      }
      renderItem={(offer) => (
        <OfferCard offer={offer} isStale={query.isPlaceholderData} onPress={() => openOrderForm(offer)} />
      )}
    />
  );
}
