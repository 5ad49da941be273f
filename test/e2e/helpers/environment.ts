import { resolve } from 'node:path';

/** A run uses the ports from E2E_PORT to E2E_PORT + 49, and a database named after it. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8100);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const SERVER_ENVIRONMENT = {
  DATABASE_SUFFIX: `_e2e_${PREVIEW_PORT}`,
  MEDIA_DIRECTORY: resolve(`.dev-data/e2e-${PREVIEW_PORT}/media`),
};
