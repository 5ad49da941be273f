import type { Page } from '@playwright/test';

import { createArtist, createBooking, createClientUser } from './helpers/backend';
import { API_URL } from './helpers/environment';
import { expect, type OpenApp, openTab, test } from './helpers/fixtures';

async function openAppWithCachedRequest(openArtistApp: OpenApp) {
  const artist = await createArtist();
  await createBooking(artist, await createClientUser(), {
    status: 'requested',
    startsInMinutes: 3000,
  });
  const page = await openArtistApp(artist);
  await expect(page.getByRole('tab', { name: 'Requests, 1 waiting' })).toBeVisible();
  await page.waitForFunction(() => localStorage['artist.plain.query-cache']?.includes('Priya'));
  return page;
}

async function expectOfflineRequests(page: Page) {
  await openTab(page, 'Requests');
  await expect(page.getByRole('group', { name: 'Request from Priya' })).toBeVisible();
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeDisabled();
}

test('in airplane mode, Requests shows the cache under the Offline banner with Accept disabled', async ({
  openArtistApp,
}) => {
  const page = await openAppWithCachedRequest(openArtistApp);

  await page.context().setOffline(true);

  await expectOfflineRequests(page);
});

test('a cold start with an unreachable server shows the cache', async ({ openArtistApp }) => {
  const page = await openAppWithCachedRequest(openArtistApp);

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();

  await expectOfflineRequests(page);
});

test('Accept is enabled again when the connection returns', async ({ openArtistApp }) => {
  const page = await openAppWithCachedRequest(openArtistApp);
  await page.context().setOffline(true);
  await expectOfflineRequests(page);

  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Accept' })).toBeEnabled();
});
