import type { Page } from '@playwright/test';

import {
  createArtist,
  createBooking,
  createClientUser,
  createUserApi,
} from '../../test/e2e/helpers/backend';
import { startCall } from '../../test/e2e/helpers/call';
import { expect, openTab, pressButton, test } from '../../test/e2e/helpers/fixtures';
import { BUSY_ARTIST } from '../testAccounts';

import { captureScreen, failRequests, stallRequests } from './capture';

const LONG_NAME = 'Maximiliana-Alexandrina Wolfeschlegelste';

async function openClient(page: Page, name: string) {
  await openTab(page, 'Clients');
  await page.getByLabel('Search by name or label').fill(name);
  await pressButton(page, new RegExp(`^${name}.*(Last \\d|No sessions)`));
}

/** An artist whose client has an earlier session with notes, and one that ended just now. */
async function createPractice(firstName = 'Priya') {
  const artist = await createArtist({ timeZone: 'America/New_York' });
  const client = await createClientUser({ firstName, timeZone: 'Europe/London' });
  const api = await createUserApi(artist);
  const earlier = await createBooking(artist, client, {
    status: 'completed',
    startsInMinutes: -30_000,
    goalNote: 'Base that lasts',
  });
  await api.saveSessionNote({
    path: { booking_id: earlier.id },
    body: {
      privateNotes: 'Skin tint shade 11 is the match. Powder the T-zone only.',
      recommendedProducts: 'Gripping primer\nSetting spray',
    },
  });
  const booking = await createBooking(artist, client, {
    status: 'completed',
    startsInMinutes: -90,
  });
  return { artist, client, api, booking };
}

test('clients of the busy artist', async ({ openArtistApp }) => {
  const page = await openArtistApp(BUSY_ARTIST);
  await openTab(page, 'Clients');
  await captureScreen(page, 'clients');
  await page.getByLabel('Search by name or label').fill('nobody');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'clients-no-matches');
  await openClient(page, 'Priya');
  await captureScreen(page, 'client');
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 620);
  await captureScreen(page, 'client-history');
  await pressButton(page, 'More');
  await captureScreen(page, 'client-menu');
  await pressButton(page, 'Block Priya');
  await captureScreen(page, 'client-block');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Edit beauty profile');
  await captureScreen(page, 'client-editor');
});

test('clients without data', async ({ openArtistApp }) => {
  const emptyPage = await openArtistApp(await createArtist({ timeZone: 'America/New_York' }));
  await openTab(emptyPage, 'Clients');
  await captureScreen(emptyPage, 'clients-empty');

  const loadingPage = await openArtistApp(BUSY_ARTIST, {
    prepare: page => stallRequests(page, '/clients'),
  });
  await openTab(loadingPage, 'Clients');
  await captureScreen(loadingPage, 'clients-loading', { isLoading: true });

  const failingPage = await openArtistApp(BUSY_ARTIST, {
    prepare: page => failRequests(page, '/clients'),
  });
  await openTab(failingPage, 'Clients');
  await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failingPage, 'clients-error');
});

test('a new client, and a blocked one with the longest texts', async ({ openArtistApp }) => {
  const { artist, client, api } = await createPractice(LONG_NAME);
  await createBooking(artist, await createClientUser({ firstName: 'Maya' }), {
    startsInMinutes: 1500,
  });
  const path = { client_id: client.id };
  await api.updateBeautyProfile({
    path,
    body: {
      label: 'Mother of the bride, destination wedding',
      skinTone: 'porcelain',
      sensitivities: 'Fragrance, latex, nickel, lanolin and carmine. '.repeat(4),
    },
  });
  await api.blockClient({ path });
  const page = await openArtistApp(artist);
  await openTab(page, 'Clients');
  await captureScreen(page, 'clients-long-name');
  await pressButton(page, 'Blocked');
  await captureScreen(page, 'clients-blocked');
  await pressButton(page, 'Close');
  await openClient(page, 'Maya');
  await captureScreen(page, 'client-new');
  await pressButton(page, 'Back');
  await openClient(page, LONG_NAME);
  await captureScreen(page, 'client-long-name');
  await page.context().setOffline(true);
  await captureScreen(page, 'client-offline');
});

test('session notes', async ({ openArtistApp }) => {
  const { artist, api, booking } = await createPractice();
  const page = await openArtistApp(artist);
  await openClient(page, 'Priya');
  await pressButton(page, /^Soft glam/);
  await pressButton(page, 'Add notes');
  await captureScreen(page, 'post-session-empty');

  const notes = page.getByRole('textbox', { name: 'Private notes' });
  const products = page.getByRole('textbox', { name: 'Recommended products' });
  await notes.fill('Blends too high: remind her to keep eyes open and chin level.');
  await products.fill('Cream blush in Fig\nwww.example.com/brush');
  await expect(page.getByText("Personal contact details can't be shared.")).toBeVisible();
  await page.getByRole('button', { name: 'Report a problem' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-session-refused');

  await page.context().setOffline(true);
  await notes.fill('Much softer edges this time.');
  await captureScreen(page, 'post-session-offline');
  await api.saveSessionNote({
    path: { booking_id: booking.id },
    body: { privateNotes: 'Next time: lashes.' },
  });
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Keep both' })).toBeVisible();
  await captureScreen(page, 'post-session-conflict');

  await pressButton(page, 'Keep both');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Client record' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-notes');
});

test("the call's notes sheet", async ({ openArtistApp, openClientApp }) => {
  const { page, artist, client } = await startCall({ openArtistApp, openClientApp });
  const api = await createUserApi(artist);
  await api.updateBeautyProfile({
    path: { client_id: client.id },
    body: { sensitivities: 'Fragrance, lash glue' },
  });
  await pressButton(page, /^Notes/);
  await page.getByRole('checkbox', { name: 'Skin tint, shade 11' }).click();
  await page.getByRole('checkbox', { name: 'Warm neutrals palette' }).click();
  await captureScreen(page, 'call-sheet-kit');
  await page.getByRole('radio', { name: 'Notes' }).click();
  await page.getByRole('textbox', { name: 'Private notes' }).fill('Blends too high on the left.');
  await captureScreen(page, 'call-sheet-notes');
  await page.getByRole('radio', { name: 'Chat' }).click();
  await page.getByRole('textbox').fill('Sit facing the window if you can.');
  await pressButton(page, /^Send/);
  await captureScreen(page, 'call-sheet-chat');
});
