import { useQuery } from '@tanstack/react-query';

import { getWalletOptions } from '../services/api/generated/@tanstack/react-query.gen';

export function useWallet() {
  return useQuery(getWalletOptions());
}
