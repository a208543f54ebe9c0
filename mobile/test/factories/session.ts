import type { ConfigResponse, UserResponse } from '../../src/services/api/generated';

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-1',
    role: 'customer',
    status: 'active',
    statusNote: null,
    hasPassword: true,
    name: 'Rina Wulandari',
    phone: '+6281234567890',
    email: 'rina@example.com',
    photoUrl: null,
    language: 'en',
    notifSound: 'default',
    vehiclePlate: null,
    isOnline: false,
    createdAt: '2027-01-01T02:00:00Z',
    ...overrides,
  };
}

export function buildConfig(overrides: Partial<ConfigResponse> = {}): ConfigResponse {
  return {
    region: {
      name: 'Bandung',
      utcOffsetMinutes: 420,
      center: { lat: -6.9175, lng: 107.6191 },
      bounds: { south: -7.05, west: 107.46, north: -6.79, east: 107.81 },
    },
    pricing: {
      minWeightKg: 0.5,
      maxWeightKg: 50,
      minBillableKg: 3,
      maxItemCount: 50,
      baseDeliveryFee: 5_000,
      deliveryFeePerKm: 2_000,
      includedDistanceKm: 3,
      maxDistanceKm: 10,
      insurancePercent: 2,
      minInsuranceFee: 2_000,
      approvalThresholdPercent: 30,
    },
    hasPaymentGateway: true,
    maxJobsPerHour: 3,
    privacyPolicyUrl: 'https://example.com/privacy',
    termsUrl: null,
    supportEmail: 'support@example.com',
    supportPhone: '+62225550100',
    ...overrides,
  };
}
