import type { Page } from '@playwright/test';

import { DAY_MS } from '../../src/utils/duration';
import {
  createArtist,
  createClientUser,
  createUserApi,
  devApi,
} from '../../test/e2e/helpers/backend';
import { API_URL } from '../../test/e2e/helpers/environment';
import { expect, openTab, pressButton, test } from '../../test/e2e/helpers/fixtures';
import { DENIED_PERMISSIONS_KEY } from '../storageKeys';
import { BUSY_ARTIST } from '../testAccounts';

import { captureScreen, failRequests, stallRequests } from './capture';

const LONG_NAME = 'Maximiliana-Alexandrina Wolfeschlegelste';

async function fillField(page: Page, label: string, value: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

test('sign-up', async ({ openArtistApp }) => {
  const page = await openArtistApp();
  await pressButton(page, 'Apply as an artist');
  await captureScreen(page, 'sign-up');
  await fillField(page, 'E-mail', 'imani@example.com');
  await fillField(page, 'Password', 'short');
  await page.getByRole('checkbox').first().click();
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-errors');
  await pressButton(page, 'Read the guidelines');
  await captureScreen(page, 'guidelines');
});

test('password reset', async ({ openArtistApp }) => {
  const page = await openArtistApp();
  await fillField(page, 'E-mail', (await createArtist()).email);
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Send code');
  await fillField(page, '8-digit code', '1234567');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Change password');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'reset-password-refused');
});

test('suspended artist and account', async ({ openArtistApp }) => {
  const page = await openArtistApp(
    { email: 'dana@example.com' },
    { storage: { [DENIED_PERMISSIONS_KEY]: 'notifications' } },
  );
  await page.getByRole('button', { name: 'Contact support' }).waitFor();
  await captureScreen(page, 'suspended');
  await pressButton(page, 'Account');
  await captureScreen(page, 'account');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Notifications');
  await captureScreen(page, 'notifications-permission');
});

test('account deletion', async ({ openArtistApp }) => {
  const artist = await createArtist({ status: 'suspended', displayName: LONG_NAME });
  const page = await openArtistApp(artist);
  await pressButton(page, 'Account');
  await captureScreen(page, 'account-long-name');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirm');
  await pressButton(page, 'Delete forever');
  await page.getByText("That password isn't right.").waitFor();
  await captureScreen(page, 'delete-account-refused');
});

test("director's account", async ({ openArtistApp }) => {
  const page = await openArtistApp({ email: 'director@example.com' });
  await openTab(page, 'Account');
  await captureScreen(page, 'director-account');
});

test('inbox', async ({ openArtistApp }) => {
  const page = await openArtistApp(BUSY_ARTIST);
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'notifications');
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('empty inbox and a new notification', async ({ openArtistApp }) => {
  const artist = await createArtist({ timeZone: 'America/New_York', isAlwaysAvailable: true });
  const page = await openArtistApp(artist);
  await pressButton(page, 'Notifications');
  await captureScreen(page, 'notifications-empty');
  const api = await createUserApi(await createClientUser({ firstName: LONG_NAME }));
  const startAt = new Date((Math.floor(Date.now() / DAY_MS) + 3) * DAY_MS).toISOString();
  await api.requestBooking({ body: { artistId: artist.id, startAt } });
  await page.getByRole('button', { name: /^Unread/ }).waitFor();
  await captureScreen(page, 'notifications-long-name');
});

test('inbox without data', async ({ openArtistApp }) => {
  const loadingPage = await openArtistApp(BUSY_ARTIST, {
    prepare: page => stallRequests(page, '/notifications'),
  });
  await pressButton(loadingPage, /^Notifications/);
  await captureScreen(loadingPage, 'notifications-loading', { isLoading: true });

  const failingPage = await openArtistApp(BUSY_ARTIST, {
    prepare: page => failRequests(page, '/notifications'),
  });
  await pressButton(failingPage, /^Notifications/);
  await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failingPage, 'notifications-error');
});

test('reset e-mail and the panel that shows it', async ({ openArtistApp }) => {
  const { email } = await createArtist();
  const page = await openArtistApp();
  await page.request.post(`${API_URL}/auth/forgot`, { data: { email } });
  await page.goto('/index.html');
  await page.getByText(`Reset your password (to ${email})`).scrollIntoViewIfNeeded();
  await captureScreen(page, 'panel-mail');
  const { data: allMail } = await devApi.get('/mail', { params: { recipient: email } });
  await page.goto('about:blank');
  await page.setContent(allMail[0].html);
  await captureScreen(page, 'reset-mail');
});
