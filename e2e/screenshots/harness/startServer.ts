import { FIRST_API_PORT } from '../../support/ports';
import { startApiServer } from '../../support/server';

/** Starts the one API server that all workers share. Returns the global teardown. */
export default async function startServer(): Promise<() => Promise<void>> {
  return (await startApiServer(FIRST_API_PORT)).stop;
}
