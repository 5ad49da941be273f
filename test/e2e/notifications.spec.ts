import type { Page } from '@playwright/test';

import { DAY_MS } from '../../src/utils/duration';

import {
  createArtist,
  createBooking,
  createClientUser,
  createUserApi,
  type TestUser,
} from './helpers/backend';
import { expect, pressButton, test } from './helpers/fixtures';

function getBanner(page: Page, text: string) {
  return page.getByRole('status', { name: 'Notification' }).filter({ hasText: text });
}

async function requestBooking(artist: TestUser) {
  const api = await createUserApi(await createClientUser());
  const startAt = new Date((Math.floor(Date.now() / DAY_MS) + 3) * DAY_MS).toISOString();
  await api.requestBooking({ body: { artistId: artist.id, startAt, goalNote: 'Winged liner' } });
}

test('a request shows a notification, and pressing it opens the booking', async ({
  openArtistApp,
}) => {
  const artist = await createArtist({ isAlwaysAvailable: true });
  const page = await openArtistApp(artist);
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();

  await requestBooking(artist);
  await getBanner(page, 'New request from Priya').getByRole('button').click();

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a request made while the app was closed is replayed, acknowledged and kept in the inbox', async ({
  openArtistApp,
}) => {
  const artist = await createArtist({ isAlwaysAvailable: true });
  const api = await createUserApi(artist);
  await requestBooking(artist);

  const page = await openArtistApp(artist);

  await expect(getBanner(page, 'New request from Priya')).toHaveCount(1);
  await expect.poll(async () => (await api.listPendingNotifications()).data.items).toEqual([]);
  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /^Unread, New request from Priya/);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test("the worker's reminder reaches the open app", async ({ openArtistApp }) => {
  const artist = await createArtist();
  const page = await openArtistApp(artist);
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();

  await createBooking(artist, await createClientUser(), { startsInMinutes: 14, ageMinutes: 60 });

  // The job runs every 10 s.
  await expect(getBanner(page, 'Priya is up next')).toHaveCount(1, { timeout: 40_000 });
});
