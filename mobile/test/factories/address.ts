import type { AddressResponse, PlaceResponse } from '../../src/services/api/generated';

export function buildAddress(overrides: Partial<AddressResponse> = {}): AddressResponse {
  return {
    id: 'address-1',
    userId: 'user-1',
    label: 'Home',
    text: 'Jl. Dipati Ukur No. 35',
    lat: -6.8915,
    lng: 107.617,
    note: 'Green gate beside the mosque',
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<PlaceResponse> = {}): PlaceResponse {
  return { name: 'Jalan Dipati Ukur', district: 'Coblong', kind: 'street', lat: -6.8924, lng: 107.6178, ...overrides };
}
