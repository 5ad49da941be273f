import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD } from '../../dev/testAccounts';

import {
  createArtist,
  createBooking,
  createClientUser,
  createUserApi,
  devApi,
} from './helpers/backend';
import { expect, openTab, pressButton, test } from './helpers/fixtures';

/** Screens below the current one stay in the page, hidden. */
function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

async function waitForResetCode(recipient: string) {
  const listMail = async () => (await devApi.get('/mail', { params: { recipient } })).data;
  await expect.poll(listMail).toHaveLength(1);
  const [mail] = await listMail();
  return mail.text.match(/\d{8}/)[0];
}

test('signing up opens Profile setup', async ({ openArtistApp }) => {
  const page = await openArtistApp();

  await pressButton(page, 'Apply as an artist');
  await page.getByRole('checkbox', { name: "I'm 18 or over" }).click();
  await page.getByRole('checkbox', { name: 'I accept the community guidelines' }).click();
  await getField(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await getField(page, 'Password').fill('a long password');
  await pressButton(page, 'Create account');

  await expect(getField(page, 'Display name')).toBeVisible();
});

test('the mailed code resets the password and signs in', async ({ openArtistApp }) => {
  const artist = await createArtist();
  const page = await openArtistApp();

  await getField(page, 'E-mail').fill(artist.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await getField(page, '8-digit code').fill(await waitForResetCode(artist.email));
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Change password');

  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
  await expect(createUserApi(artist)).rejects.toMatchObject({ status: 401 });
});

test("deleting the account signs out both devices and keeps the client's history", async ({
  openArtistApp,
}) => {
  const [artist, client] = [await createArtist(), await createClientUser()];
  await createBooking(artist, client, { status: 'completed', startsInMinutes: -3000 });
  await createBooking(artist, client, { startsInMinutes: 3000 });
  const otherDevice = await openArtistApp(artist);
  await expect(otherDevice.getByRole('tab', { name: 'Schedule' })).toBeVisible();
  const page = await openArtistApp(artist);

  await openTab(page, 'Profile');
  await pressButton(page, 'Delete account');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete forever');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(otherDevice.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const { data: history } = await (await createUserApi(client)).listClientBookings();
  expect(history.items).toMatchObject([
    { status: 'completed', artistDisplayName: 'Former artist' },
    { status: 'cancelled_artist' },
  ]);
});
