import type { JobResponse, UserResponse } from '../../src/services/api/generated';
import { buildUser } from './session';

export function buildCourier(overrides: Partial<UserResponse> = {}): UserResponse {
  return buildUser({
    id: 'courier-1',
    role: 'courier',
    name: 'Budi Santoso',
    vehiclePlate: 'D 4821 ABK',
    isOnline: true,
    ...overrides,
  });
}

export function buildJob(overrides: Partial<JobResponse> = {}): JobResponse {
  return {
    id: 'job-1',
    orderId: 'order-1',
    leg: 'pickup',
    pay: 2_500,
    district: 'Coblong',
    partnerName: 'Dago Bersih',
    partnerAddressText: 'Jl. Surapati No. 88',
    partnerOpening: { isWithinHours: true, changesAt: null },
    distanceKm: 2,
    distanceFromCourierKm: 1.2,
    slotStart: '2027-01-04T03:00:00Z',
    slotEnd: '2027-01-04T04:00:00Z',
    dueAt: '2027-01-04T03:00:00Z',
    serviceKind: 'wash_fold',
    weightKg: 4,
    itemCount: null,
    ...overrides,
  };
}
