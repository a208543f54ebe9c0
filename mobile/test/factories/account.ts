import type { ApplicationResponse, PersonResponse } from '../../src/services/api/generated';
import { buildUser } from './session';

export function buildApplication(overrides: Partial<ApplicationResponse> = {}): ApplicationResponse {
  return {
    status: 'submitted',
    steps: [
      { kind: 'phone', isDone: true },
      { kind: 'vehicle_plate', isDone: false },
      { kind: 'profile_photo', isDone: false },
    ],
    ...overrides,
  };
}

export function buildPerson(overrides: Partial<PersonResponse> = {}): PersonResponse {
  return {
    user: buildUser({ id: 'courier-1', role: 'courier', name: 'Budi Santoso' }),
    application: null,
    shop: null,
    balance: 20_000,
    orderCount: 12,
    activeOrderCount: 1,
    allowedActions: ['suspend'],
    ...overrides,
  };
}
