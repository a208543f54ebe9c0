import type { Handlers } from '../types';

export function createOrdersState() {
  return {};
}

export const ordersHandlers: Handlers = {};
