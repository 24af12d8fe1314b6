export const PREVIEW_PORT = 4173;
export const API_PORT = 8010;

/** Set E2E_PREVIEW_URL to test a preview that is already running, instead of a fresh build. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;
/** Set E2E_API_URL to use a dev server that is already running, instead of a fresh database. */
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
