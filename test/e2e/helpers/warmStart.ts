import type { Page } from '@playwright/test';

import { getStoragePrefix } from '../../../dev/storageKeys';
import { CACHE_STORAGE_KEY } from '../../../src/services/cache/cachePersistence';

import { API_URL } from './environment';

export const ARTIST_CACHE_KEY = getStoragePrefix('artist', 'plain') + CACHE_STORAGE_KEY;

export async function waitUntilHomeIsPersisted(page: Page): Promise<void> {
  await page.waitForFunction(
    key => localStorage[key]?.includes('earningsMonths'),
    ARTIST_CACHE_KEY,
  );
}

/** From the next load, every HTTP request and WebSocket to the API stays unanswered. */
export async function stallApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, () => undefined);
  await page.routeWebSocket(/\/events$/, () => undefined);
}
