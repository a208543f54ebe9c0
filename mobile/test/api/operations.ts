import * as sdk from '../../src/services/api/generated/sdk.gen';

type Sdk = typeof sdk;

export type OperationName = keyof Sdk;

export type OperationRequest<Name extends OperationName> = Pick<
  NonNullable<Parameters<Sdk[Name]>[0]>,
  'body' | 'path' | 'query'
> & { headers: Record<string, string> };

export type OperationResponse<Name extends OperationName> = Exclude<Awaited<ReturnType<Sdk[Name]>>['data'], undefined>;

type Route = { method: string; url: string };

// A generated operation calls client.<method>({ url }), so this client returns the operation's route.
const routeClient = new Proxy(
  {},
  {
    get:
      (_target, method: string) =>
      ({ url }: { url: string }): Route => ({ method, url }),
  },
);

const routes = Object.entries(sdk as unknown as Record<OperationName, (options: object) => Route>)
  .map(([name, operation]) => {
    const { method, url } = operation({ client: routeClient });
    const pattern = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    return { name: name as OperationName, method, pattern, parameterCount: url.split('{').length };
  })
  // /partners/me must match before /partners/{id}.
  .sort((first, second) => first.parameterCount - second.parameterCount);

export function matchOperation(method: string | undefined, pathname: string) {
  const route = routes.find((candidate) => candidate.method === method && candidate.pattern.test(pathname));
  if (!route) throw new Error(`The OpenAPI file has no route for ${method} ${pathname}`);
  return { name: route.name, path: { ...route.pattern.exec(pathname)?.groups } };
}
