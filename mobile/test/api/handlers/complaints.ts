import type { Handlers } from '../types';

export function createComplaintsState() {
  return {};
}

export const complaintsHandlers: Handlers = {};
