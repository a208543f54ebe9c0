import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listOffers, listPartners, type ListOffersData } from '../services/api/generated';
import {
  getPartnerOptions,
  listOffersQueryKey,
  listPartnerSlotsOptions,
  listPartnersQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import type { Point } from '../utils/point';
import { createCursorQueryOptions, getPageItems, mapPages } from './cursorQuery';

const OPENING_STATUS_REFETCH_INTERVAL_MS = 60_000;

export function useNearbyPartners({ lat, lng }: Point) {
  return useInfiniteQuery(
    createCursorQueryOptions(listPartnersQueryKey({ query: { lat, lng } }), ({ cursor, signal }) =>
      listPartners({ query: { lat, lng, cursor }, signal }),
    ),
  );
}

/** Keeps the previous offers of the same kind as placeholder data while another load or sort order is fetched. */
export function useOffers(query: ListOffersData['query'], excludedPartnerId: string | undefined) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(listOffersQueryKey({ query }), ({ cursor, signal }) =>
      listOffers({ query: { ...query, cursor }, signal }),
    ),
    // Each load and sort order has its own key, which would displace orders from the persisted cache.
    gcTime: 0,
    placeholderData: (previousData) => (getPageItems(previousData)[0]?.kind === query.kind ? previousData : undefined),
    select: (data) => mapPages(data, (offers) => offers.filter(({ partnerId }) => partnerId !== excludedPartnerId)),
  });
}

/** `origin` is the point from which the distance and the delivery fee are measured. */
export function usePartner(id: string, origin: Point | undefined) {
  return useQuery(getPartnerOptions({ path: { id }, query: { lat: origin?.lat, lng: origin?.lng } }));
}

/** Polls, because no event reports that a shop's opening hours began or ended. */
export function useOpeningStatus(id: string) {
  return useQuery({
    ...getPartnerOptions({ path: { id } }),
    select: (partner) => partner.openingStatus,
    refetchInterval: OPENING_STATUS_REFETCH_INTERVAL_MS,
  });
}

export function usePartnerSlots(id: string) {
  // Availability expires within minutes, so a cached response must not preselect a slot.
  return useQuery({ ...listPartnerSlotsOptions({ path: { id } }), select: (page) => page.items, gcTime: 0 });
}
