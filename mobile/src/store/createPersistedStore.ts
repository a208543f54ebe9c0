import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import type { Adapters } from '../services/adapters/types';

type StorageAdapters = Pick<Adapters, 'storage' | 'tokenStore'>;

type PersistedStoreOptions = {
  name: string;
  /** Stored state with another version is discarded. */
  version: number;
  /** A `user` store is reset at sign-out; a `device` store is kept. */
  scope: 'device' | 'user';
  storageAdapter?: keyof StorageAdapters;
};

type RegisteredStore = {
  scope: PersistedStoreOptions['scope'];
  hydrateState: (adapters: StorageAdapters) => Promise<void>;
  resetState: () => void;
};

const registeredStores: RegisteredStore[] = [];

// Writes are dropped until hydration ends, so that initial state cannot overwrite stored state.
const nullStorage: StateStorage = { getItem: () => null, setItem: () => {}, removeItem: () => {} };

export function createPersistedStore<State extends object>(
  { name, version, scope, storageAdapter = 'storage' }: PersistedStoreOptions,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist<State, [], [], Partial<State>>(initializer, {
      name: `lipat.${name}`,
      version,
      migrate: () => ({}),
      storage: createJSONStorage(() => nullStorage),
      skipHydration: true,
    }),
  );
  const setStorage = (storage: StateStorage) => store.persist.setOptions({ storage: createJSONStorage(() => storage) });
  const resetState = () => void store.setState(store.getInitialState(), true);

  async function hydrateState(adapters: StorageAdapters): Promise<void> {
    const storage = adapters[storageAdapter];
    setStorage({ ...nullStorage, getItem: storage.getItem });
    resetState();
    await store.persist.rehydrate();
    setStorage(storage);
  }

  registeredStores.push({ scope, hydrateState, resetState });
  return store;
}

export async function hydrateStores(adapters: StorageAdapters): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.hydrateState(adapters)));
}

export function resetUserStores(): void {
  for (const store of registeredStores) if (store.scope === 'user') store.resetState();
}
