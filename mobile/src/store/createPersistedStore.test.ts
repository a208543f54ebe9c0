import { createDeferred } from '../../test';
import { createMemoryStorage } from '../../test/fakeAdapters';
import { createPersistedStore, hydrateStores, resetUserStores } from './createPersistedStore';
import { usePreferencesStore } from './preferences';
import { useSessionStore } from './session';

const useDraftStore = createPersistedStore({ name: 'draft', version: 2, scope: 'user' }, () => ({ text: '' }));

function createStorageAdapters(storedDraft?: string) {
  const adapters = { storage: createMemoryStorage(), tokenStore: createMemoryStorage() };
  if (storedDraft) adapters.storage.values.set('lipat.draft', storedDraft);
  return adapters;
}

const serializeDraft = (text: string, version = 2) => JSON.stringify({ state: { text }, version });

test('a write during a slow load does not overwrite the stored state', async () => {
  const adapters = createStorageAdapters(serializeDraft('stored'));
  const load = createDeferred();
  const slowStorage = {
    ...adapters.storage,
    getItem: (key: string) => load.promise.then(() => adapters.storage.getItem(key)),
  };

  const hydration = hydrateStores({ ...adapters, storage: slowStorage });
  useDraftStore.setState({ text: '' });
  load.resolve();
  await hydration;

  expect(useDraftStore.getState()).toEqual({ text: 'stored' });
  expect(adapters.storage.values.get('lipat.draft')).toBe(serializeDraft('stored'));
});

test.each([
  ['another version', serializeDraft('stored', 1)],
  ['invalid JSON', '{"state":'],
])('starts from the initial state when storage holds %s', async (_name, storedDraft) => {
  await hydrateStores(createStorageAdapters(storedDraft));
  expect(useDraftStore.getState()).toEqual({ text: '' });
});

test('resetUserStores clears user state in memory and storage, and keeps device preferences', async () => {
  const adapters = createStorageAdapters(serializeDraft('private'));
  await hydrateStores(adapters);
  usePreferencesStore.getState().setTheme('dark');

  resetUserStores();

  expect(useDraftStore.getState()).toEqual({ text: '' });
  expect(adapters.storage.values.get('lipat.draft')).toBe(serializeDraft(''));
  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('writes the token to encrypted storage only', async () => {
  const adapters = createStorageAdapters();
  await hydrateStores(adapters);

  useSessionStore.setState({ token: 'secret' });

  expect([...adapters.tokenStore.values.values()]).toEqual(['{"state":{"token":"secret"},"version":1}']);
  expect(adapters.storage.values.size).toBe(0);
});
