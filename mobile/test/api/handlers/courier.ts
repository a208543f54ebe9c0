import type { Handlers } from '../types';

export function createCourierState() {
  return {};
}

export const courierHandlers: Handlers = {};
