import type { Handlers } from '../types';

export function createBookingState() {
  return {};
}

export const bookingHandlers: Handlers = {};
