import type { Handlers } from '../types';

export function createNotificationsState() {
  return {};
}

export const notificationsHandlers: Handlers = {};
