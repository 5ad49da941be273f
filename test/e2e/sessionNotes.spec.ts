import type { Page } from '@playwright/test';

import { getStoragePrefix } from '../../dev/storageKeys';

import { createArtist, createBooking, createClientUser, createUserApi } from './helpers/backend';
import { API_URL } from './helpers/environment';
import { expect, openTab, pressButton, test } from './helpers/fixtures';

const getNotesField = (page: Page) => page.getByRole('textbox', { name: 'Private notes' });
const getProductsField = (page: Page) =>
  page.getByRole('textbox', { name: 'Recommended products' });

async function createCompletedSession() {
  const [artist, client] = [await createArtist(), await createClientUser()];
  const { id } = await createBooking(artist, client, { status: 'completed', startsInMinutes: -90 });
  const api = await createUserApi(artist);
  const path = { booking_id: id };
  return {
    artist,
    client,
    api,
    path,
    getNote: async () => (await api.getSessionNote({ path })).data,
  };
}

async function openPostSession(page: Page) {
  await openTab(page, 'Clients');
  await pressButton(page, /^Priya, .*1 session/);
  await pressButton(page, /^Soft glam/);
  await pressButton(page, /^(Add|Edit) notes$/);
}

function readStorage(page: Page, kind: 'plain' | 'secure') {
  return page.evaluate(
    prefix =>
      JSON.stringify(Object.entries(localStorage).filter(([key]) => key.startsWith(prefix))),
    getStoragePrefix('artist', kind),
  );
}

test('notes survive a failed save and a restart', async ({ openArtistApp }) => {
  const { artist, getNote } = await createCompletedSession();
  const page = await openArtistApp(artist);
  await openPostSession(page);
  await page.route(`${API_URL}/bookings/*/note`, route =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await getNotesField(page).fill('Keep the chin level');
  await expect(page.getByRole('button', { name: 'Save again' })).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await openPostSession(page);

  await expect(getNotesField(page)).toHaveValue('Keep the chin level');
  await expect.poll(getNote).toMatchObject({ privateNotes: 'Keep the chin level' });
});

test('a save whose answer was lost does not conflict with the next', async ({ openArtistApp }) => {
  const { artist, getNote } = await createCompletedSession();
  const page = await openArtistApp(artist);
  await openPostSession(page);
  await page.route(`${API_URL}/bookings/*/note`, async route => {
    const response = await route.fetch();
    await (route.request().method() === 'PUT' ? route.abort() : route.fulfill({ response }));
  });
  await getNotesField(page).fill('First');
  await expect(page.getByRole('button', { name: 'Save again' })).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await getNotesField(page).fill('First, and second');

  await expect.poll(getNote).toMatchObject({ privateNotes: 'First, and second' });
});

test('a link refused in the products loses nothing and never reaches the client', async ({
  openArtistApp,
}) => {
  const { artist, getNote } = await createCompletedSession();
  const page = await openArtistApp(artist);
  await openPostSession(page);

  await getNotesField(page).fill('Keep the chin level');
  await getProductsField(page).fill('Brush from https://example.com/brush');
  await pressButton(page, 'Done');

  await expect(page.getByText("Personal contact details can't be shared.")).toBeVisible();
  await expect(getProductsField(page)).toHaveValue('Brush from https://example.com/brush');
  await expect
    .poll(getNote)
    .toMatchObject({ privateNotes: 'Keep the chin level', recommendedProducts: '' });
});

test('nothing private is in the persisted cache', async ({ openArtistApp }) => {
  const { artist, client, api, path } = await createCompletedSession();
  await api.saveSessionNote({ path, body: { privateNotes: 'SECRET note' } });
  await api.updateBeautyProfile({
    path: { client_id: client.id },
    body: { sensitivities: 'SECRET sensitivity', generalNotes: 'SECRET profile' },
  });
  const page = await openArtistApp(artist);
  await openPostSession(page);
  await expect(getNotesField(page)).toHaveValue('SECRET note');

  // Once this later change is persisted, so is everything that was loaded before it.
  await api.updateBeautyProfile({ path: { client_id: client.id }, body: { label: 'Marker' } });
  await expect.poll(() => readStorage(page, 'plain')).toContain('Marker');
  await page.context().setOffline(true);
  await getNotesField(page).fill('SECRET draft');
  await expect.poll(() => readStorage(page, 'secure')).toContain('SECRET draft');

  expect(await readStorage(page, 'plain')).not.toContain('SECRET');
});
