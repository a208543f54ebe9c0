import type { ServiceResponse, ShopResponse } from '../../src/services/api/generated';

export function buildShopService(overrides: Partial<ServiceResponse> = {}): ServiceResponse {
  return {
    id: 'service-1',
    partnerId: 'partner-1',
    kind: 'wash_fold',
    isExpress: false,
    unit: 'kg',
    unitPrice: 7_000,
    turnaroundHours: 24,
    active: true,
    ...overrides,
  };
}

export function buildShop(overrides: Partial<ShopResponse> = {}): ShopResponse {
  return {
    id: 'partner-1',
    ownerUserId: 'partner-user-1',
    name: 'Dago Bersih',
    photoUrl: null,
    ratingAvg: 4.8,
    ratingCount: 126,
    lat: -6.899,
    lng: 107.627,
    addressText: 'Jl. Surapati No. 88',
    isOpen: true,
    openingStatus: { isWithinHours: true, changesAt: null },
    hours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens: '08:00', closes: '21:00' })),
    services: [buildShopService()],
    checklist: { hasLocation: true, hasHours: true, hasService: true, hasPhoto: false, isComplete: true },
    ...overrides,
  };
}

/** A shop as sign-up creates it. */
export function buildEmptyShop(): ShopResponse {
  return buildShop({
    ratingAvg: 0,
    ratingCount: 0,
    lat: null,
    lng: null,
    addressText: '',
    isOpen: false,
    hours: [],
    services: [],
    checklist: { hasLocation: false, hasHours: false, hasService: false, hasPhoto: false, isComplete: false },
  });
}
