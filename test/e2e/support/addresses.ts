export const PREVIEW_PORT = 4173;
export const API_PORT = 8010;
export const MAIL_PORT = 8035;

/** Set E2E_PREVIEW_URL to test a preview that is already running, instead of a fresh build. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MAIL_URL = `http://127.0.0.1:${MAIL_PORT}`;
