import { useQuery } from '@tanstack/react-query';

import type { ConfigResponse } from '../services/api/generated';
import { getConfigOptions } from '../services/api/generated/@tanstack/react-query.gen';

const CONFIG_STALE_TIME_MS = 5 * 60_000;

export const configQueryOptions = { ...getConfigOptions(), staleTime: CONFIG_STALE_TIME_MS };

export function useConfig(): ConfigResponse | undefined {
  return useQuery(configQueryOptions).data;
}
