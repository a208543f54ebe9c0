import { Agent } from 'node:http';

import { createClient } from '../../mobile/src/services/api/generated/client';
import * as sdk from '../../mobile/src/services/api/generated/sdk.gen';

type Sdk = typeof sdk;
type ResponseBody<Name extends keyof Sdk> = Exclude<Awaited<ReturnType<Sdk[Name]>>['data'], undefined>;

/** The generated operations, bound to one server and token. Each resolves to its response body. */
export type Api = { [Name in keyof Sdk]: (...options: Parameters<Sdk[Name]>) => Promise<ResponseBody<Name>> };

type Operation = (options: object) => Promise<{ data: unknown }>;

export function createApi(baseURL: string, token?: string): Api {
  const client = createClient({
    baseURL,
    throwOnError: true,
    // Node and Uvicorn both close an idle connection after 5 s, so reusing one can fail with ECONNRESET.
    httpAgent: new Agent({ keepAlive: false }),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.instance.interceptors.response.use(undefined, (error) => {
    error.message += `: ${error.config?.method} ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  const operations = Object.entries(sdk as unknown as Record<string, Operation>).map(([name, operation]) => [
    name,
    async (options?: object) => (await operation({ ...options, client })).data,
  ]);
  return Object.fromEntries(operations);
}
