import type { KeyValueStorage } from '../../src/services/adapters/types';

/** Stores per browser tab, so that each tab can be signed in with a different role. */
export const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
