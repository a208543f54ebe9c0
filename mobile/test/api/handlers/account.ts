import type { Handlers } from '../types';

export function createAccountState() {
  return {};
}

export const accountHandlers: Handlers = {};
