import { useCallback, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { isRefusal } from '../services/api/errors';

type SendRequest<Result> = (idempotencyKey: string) => Promise<Result>;

/**
 * Returns a function that runs a request with an idempotency key. The key is reused while the outcome is
 * unknown (in flight, timeout, network error, 5xx) and replaced after a success or a 4xx response.
 */
export function useIdempotencyKey(): <Result>(sendRequest: SendRequest<Result>) => Promise<Result> {
  const keyRef = useRef<string | null>(null);
  return useCallback(async (sendRequest) => {
    keyRef.current ??= createUuid();
    try {
      const result = await sendRequest(keyRef.current);
      keyRef.current = null;
      return result;
    } catch (error) {
      if (isRefusal(error)) keyRef.current = null;
      throw error;
    }
  }, []);
}
