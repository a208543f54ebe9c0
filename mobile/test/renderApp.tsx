import { renderAsync } from '@testing-library/react-native';

import { App } from '../App';
import type { Adapters } from '../src/services/adapters/types';
import type { UserResponse } from '../src/services/api/generated';
import { fakeApi } from './api/FakeApi';
import { createFakeAdapters } from './fakeAdapters';

type RenderAppOptions = { user?: UserResponse; adapters?: Partial<Adapters> };

/** Renders the whole app, with a stored token if `user` is given. It imports every screen, so prefer renderScreen. */
export async function renderApp({ user, ...options }: RenderAppOptions = {}): Promise<Adapters> {
  const adapters = { ...createFakeAdapters(), ...options.adapters };
  if (user) {
    fakeApi.state.user = user;
    await adapters.tokenStore.setItem(
      'lipat.session',
      JSON.stringify({ state: { token: `token-${user.id}` }, version: 1 }),
    );
  }
  await renderAsync(<App adapters={adapters} />);
  return adapters;
}
