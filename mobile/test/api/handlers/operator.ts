import type { Handlers } from '../types';

export function createOperatorState() {
  return {};
}

export const operatorHandlers: Handlers = {};
