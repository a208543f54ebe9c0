import type { Handlers } from '../types';

export function createChatState() {
  return {};
}

export const chatHandlers: Handlers = {};
