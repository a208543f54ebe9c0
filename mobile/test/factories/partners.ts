import type {
  OfferResponse,
  PartnerResponse,
  PartnerSummary,
  QuoteResponse,
  ReviewResponse,
  SlotResponse,
} from '../../src/services/api/generated';
import { buildPrice } from './orders';
import { buildShop, buildShopService } from './shop';

const PARTNER_IDENTITY = { id: 'partner-1', name: 'Dago Bersih', photoUrl: null, ratingAvg: 4.8, ratingCount: 126 };

const NEARBY_PARTNER = {
  ...PARTNER_IDENTITY,
  lat: -6.899,
  lng: 107.627,
  isOpen: true,
  openingStatus: { isWithinHours: true, changesAt: null },
  distanceKm: 2,
  deliveryFee: 5_000,
};

export function buildPartnerSummary(overrides: Partial<PartnerSummary> = {}): PartnerSummary {
  return { ...NEARBY_PARTNER, lowestPrice: buildShopService(), ...overrides };
}

export function buildPartner(overrides: Partial<PartnerResponse> = {}): PartnerResponse {
  const { addressText, hours } = buildShop();
  const services = [
    buildShopService(),
    buildShopService({ id: 'service-2', kind: 'shoes', unit: 'item', unitPrice: 35_000, turnaroundHours: 48 }),
  ];
  return { ...NEARBY_PARTNER, addressText, hours, services, ...overrides };
}

export function buildOffer({
  name = PARTNER_IDENTITY.name,
  ...overrides
}: Partial<OfferResponse> & { name?: string } = {}): OfferResponse {
  return {
    ...buildShopService(),
    partner: { ...PARTNER_IDENTITY, id: overrides.partnerId ?? PARTNER_IDENTITY.id, name },
    distanceKm: 2,
    subtotal: 28_000,
    deliveryFee: 5_000,
    total: 33_000,
    earliestSlotStart: '2027-01-11T03:00:00Z',
    earliestReadyAt: '2027-01-12T04:00:00Z',
    ...overrides,
  };
}

export function buildSlot(slotStart: string, isAvailable = true): SlotResponse {
  return { slotStart, slotEnd: new Date(Date.parse(slotStart) + 60 * 60_000).toISOString(), isAvailable };
}

export function buildQuote(overrides: Partial<QuoteResponse> = {}): QuoteResponse {
  return { ...buildPrice(), offeredInsuranceFee: 2_000, balanceShortfall: 0, ...overrides };
}

export function buildReview(overrides: Partial<ReviewResponse> = {}): ReviewResponse {
  return {
    id: 'review-1',
    customerName: 'Sari',
    stars: 5,
    comment: 'Neatly folded.',
    createdAt: '2027-01-08T03:00:00Z',
    ...overrides,
  };
}
