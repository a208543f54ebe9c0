import type { createFakeState } from './handlers';
import type { OperationName, OperationRequest, OperationResponse } from './operations';

export type FakeState = ReturnType<typeof createFakeState>;

export type Handler<Name extends OperationName> = (
  request: OperationRequest<Name>,
  state: FakeState,
) => OperationResponse<Name> | Promise<OperationResponse<Name>>;

export type Handlers = { [Name in OperationName]?: Handler<Name> };
