import { FIRST_API_PORT } from '../../support/ports';

/** The port of the `server` fixture in this worker. */
export const API_PORT = FIRST_API_PORT + Number(process.env.TEST_PARALLEL_INDEX ?? 0);
