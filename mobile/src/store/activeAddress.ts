import { createPersistedStore } from './createPersistedStore';

type ActiveAddressState = { addressId: string | null; selectAddress: (addressId: string) => void };

export const useActiveAddressStore = createPersistedStore<ActiveAddressState>(
  { name: 'activeAddress', version: 1, scope: 'user' },
  (set) => ({ addressId: null, selectAddress: (addressId) => void set({ addressId }) }),
);
