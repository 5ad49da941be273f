import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { buildSignInEntries } from '../../../dev/signInEntries';
import { API_URL_KEY, getStoragePrefix, type PreviewApp } from '../../../dev/storageKeys';
import { DECLINED_TIME_ZONE_KEY } from '../../../src/services/account/storageKeys';

import { logIn } from './backend';
import { API_URL, PREVIEW_URL } from './environment';

export interface OpenOptions extends BrowserContextOptions {
  /** Initial localStorage entries; see dev/storageKeys.ts. */
  storage?: Record<string, string>;
  /** Runs before the page loads, to install routes or scripts. */
  prepare?(page: Page): Promise<unknown>;
}

/** Opens an app in a browser context of its own, signed in as `user` when one is given. */
export type OpenApp = (user?: { email: string }, options?: OpenOptions) => Promise<Page>;

export const test = base.extend<{
  openPreview: (app: PreviewApp) => OpenApp;
  openArtistApp: OpenApp;
  openClientApp: OpenApp;
}>({
  async openPreview({ browser, timezoneId }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(app => async (user, { storage, prepare, ...contextOptions } = {}) => {
      const entries = {
        [API_URL_KEY]: API_URL,
        // Keeps the time zone prompt closed when the user's zone is not the browser's.
        [getStoragePrefix(app, 'plain') + DECLINED_TIME_ZONE_KEY]:
          contextOptions.timezoneId ?? timezoneId ?? '',
        ...(user && buildSignInEntries(app, await logIn(user))),
        ...storage,
      };
      const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      await prepare?.(page);
      await page.goto(app === 'artist' ? '/app.html' : '/client.html');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught exceptions in the app').toEqual([]);
  },
  openArtistApp: ({ openPreview }, use) => use(openPreview('artist')),
  openClientApp: ({ openPreview }, use) => use(openPreview('client')),
});

export { expect };

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}
