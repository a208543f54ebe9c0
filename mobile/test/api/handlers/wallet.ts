import type { Handlers } from '../types';

export function createWalletState() {
  return {};
}

export const walletHandlers: Handlers = {};
