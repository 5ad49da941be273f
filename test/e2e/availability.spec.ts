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

/** Returns the distinct UTC times of day that `client` is offered in the next two weeks. */
async function listOfferedTimes(client: TestUser, artist: TestUser) {
  const api = await createUserApi(client);
  const query = {
    from: new Date().toISOString(),
    to: new Date(Date.now() + 14 * DAY_MS).toISOString(),
  };
  const { data } = await api.listSlots({ path: { artist_id: artist.id }, query });
  return [...new Set(data.items.map(slot => slot.startAt.slice(11, 16)))].sort();
}

async function saveAndWait(page: Page) {
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('edited hours change the slots that the client is offered', async ({ openArtistApp }) => {
  const [artist, client] = [
    await createArtist({ timeZone: 'Asia/Tokyo' }),
    await createClientUser(),
  ];
  const page = await openArtistApp(artist);
  await pressButton(page, 'Availability');

  // The grid starts at 9 AM and an hour is 24 high, so this touches 2 PM.
  await page
    .getByRole('button', { name: 'Add hours on Tuesday' })
    .click({ position: { x: 10, y: 130 } });
  await saveAndWait(page);
  expect(await listOfferedTimes(client, artist)).toEqual(['05:00', '05:30', '06:00']);

  await pressButton(page, 'Tuesday, 2:00 – 4:00 PM');
  await pressButton(page, /^From, /);
  await page.getByRole('radio', { name: '3 PM' }).click();
  await saveAndWait(page);
  expect(await listOfferedTimes(client, artist)).toEqual(['06:00']);
});

test('blocking a date lists its session, keeps it, and removes its slots', async ({
  openArtistApp,
}) => {
  const artist = await createArtist({ isAlwaysAvailable: true });
  const client = await createClientUser();
  const now = new Date();
  const getNextMonthInstant = (day: number, hour = 0) =>
    new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, day, hour)).toISOString();
  const booking = await createBooking(artist, client, { startAt: getNextMonthInstant(15, 10) });
  const page = await openArtistApp(artist);

  await pressButton(page, 'Availability');
  await pressButton(page, 'Add date exception');
  await pressButton(page, 'Next month');
  await page.getByRole('checkbox', { name: / 15 \w+, 1 session/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Priya');
  await saveAndWait(page);

  const api = await createUserApi(client);
  const query = { from: getNextMonthInstant(15), to: getNextMonthInstant(16) };
  expect((await api.listSlots({ path: { artist_id: artist.id }, query })).data.items).toEqual([]);
  expect((await api.getClientBooking({ path: { booking_id: booking.id } })).data.status).toBe(
    'confirmed',
  );
});
