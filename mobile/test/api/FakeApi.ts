import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { FakeApiError } from './FakeApiError';
import { createFakeState, defaultHandlers } from './handlers';
import { matchOperation, type OperationName, type OperationRequest } from './operations';
import type { FakeState, Handler, Handlers } from './types';

const TRANSPORT_ERROR_CODES = { timeout: AxiosError.ETIMEDOUT, network: AxiosError.ERR_NETWORK };

type Failure = FakeApiError | keyof typeof TRANSPORT_ERROR_CODES;

/** An in-memory API that replaces the axios adapter, so that requests still pass through the app's interceptors. */
class FakeApi {
  state = createFakeState();
  /** Operations that were called without a handler, and exceptions from handlers. Each fails the test. */
  problems: string[] = [];
  isReachable = true;
  private handlers: Handlers = { ...defaultHandlers };
  private requests: { name: OperationName; request: unknown }[] = [];
  private deferredResponses: (() => void)[] | null = null;

  reset(): void {
    this.state = createFakeState();
    this.problems = [];
    this.isReachable = true;
    this.handlers = { ...defaultHandlers };
    this.requests = [];
    this.deferredResponses = null;
  }

  /** Replaces the handler of operation `name` for the current test. */
  setHandler<Name extends OperationName>(name: Name, handler: Handler<NoInfer<Name>>): void {
    this.handlers = { ...this.handlers, [name]: handler };
  }

  /** Fails the next call of operation `name`; later calls use its previous handler. */
  failOnce(name: OperationName, failure: Failure): void {
    const previousHandler = this.handlers[name];
    this.setHandler(name, () => {
      this.handlers = { ...this.handlers, [name]: previousHandler };
      throw typeof failure === 'string' ? new AxiosError(failure, TRANSPORT_ERROR_CODES[failure]) : failure;
    });
  }

  /** Makes each later response wait for `sendDeferredResponses`. */
  deferResponses(): void {
    this.deferredResponses = [];
  }

  sendDeferredResponses(): void {
    this.deferredResponses?.splice(0).forEach((sendResponse) => sendResponse());
  }

  /** Returns the sorted operation names of the recorded requests, and clears the record. */
  takeRequestNames(): OperationName[] {
    return this.requests
      .splice(0)
      .map(({ name }) => name)
      .sort();
  }

  getRequests<Name extends OperationName>(name: Name): OperationRequest<Name>[] {
    return this.requests.filter((entry) => entry.name === name).map((entry) => entry.request as OperationRequest<Name>);
  }

  /** Options for the generated client. The query travels as JSON, so that handlers receive its declared types. */
  readonly clientConfig = {
    adapter: (config: InternalAxiosRequestConfig) => this.handleRequest(config),
    querySerializer: (query: object) => `json=${encodeURIComponent(JSON.stringify(query))}`,
  };

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { config, headers: {}, statusText: '' };
    try {
      const result = await this.callHandler(config);
      if (this.deferredResponses) await new Promise<void>((resolve) => this.deferredResponses?.push(resolve));
      // axios parses the JSON, which gives the app a copy of the state.
      return { ...response, status: 200, data: config.responseType === 'text' ? result : JSON.stringify(result) };
    } catch (error) {
      if (error instanceof AxiosError) throw new AxiosError(error.message, error.code, config);
      if (error instanceof FakeApiError) {
        throw new AxiosError(error.message, undefined, config, null, {
          ...response,
          status: error.status,
          data: error.body,
        });
      }
      this.problems.push(String(error));
      throw error;
    }
  }

  private callHandler({ method, url = '', data, headers }: InternalAxiosRequestConfig): unknown {
    const { pathname, searchParams } = new URL(url);
    const { name, path } = matchOperation(method, pathname);
    const request = {
      path,
      query: JSON.parse(searchParams.get('json') ?? '{}'),
      body: typeof data === 'string' ? JSON.parse(data) : data,
      headers: { ...headers.toJSON() },
    };
    this.requests.push({ name, request });
    const handler = this.handlers[name] as ((request: unknown, state: FakeState) => unknown) | undefined;
    if (!handler) throw new Error(`FakeApi has no handler for ${name}`);
    return handler(request, this.state);
  }
}

export const fakeApi = new FakeApi();
