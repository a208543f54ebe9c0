import type { Handlers } from '../types';

export function createPartnerState() {
  return {};
}

export const partnerHandlers: Handlers = {};
