import type { ApiError } from '../../src/services/api/errors';

/** Throw from a handler to produce an error response. */
export class FakeApiError extends Error {
  readonly body: Omit<ApiError, 'status'>;

  constructor(
    readonly status: number,
    body: Partial<Omit<ApiError, 'status'>> & { message: string },
  ) {
    super(body.message);
    this.body = { code: 'error', fields: {}, ...body };
  }
}
