export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8081);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Each worker's API listens on this port plus the worker's parallel index. */
export const FIRST_API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
