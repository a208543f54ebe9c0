import { buildConfig, buildUser } from '../../factories/session';
import type { Handlers } from '../types';

export function createSessionState() {
  return { user: buildUser(), config: buildConfig(), uploadCount: 0 };
}

export const sessionHandlers: Handlers = {
  getMe: (_request, state) => state.user,
  getConfig: (_request, state) => state.config,
  signOut: () => {},
  uploadPhoto: (_request, state) => ({ url: `/uploads/photo-${++state.uploadCount}` }),
};
