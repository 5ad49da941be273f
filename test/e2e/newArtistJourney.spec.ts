import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD } from '../../dev/testAccounts';
import { MINUTE_MS } from '../../src/utils/duration';

import { createArtist, createClientUser, createUserApi } from './helpers/backend';
import { advanceRoomTime, expectRemoteFrames } from './helpers/call';
import { findQueueCard } from './helpers/director';
import { expect, openTab, pressButton, test } from './helpers/fixtures';
import { getLookPaths, pickFiles } from './helpers/images';

async function signUp(page: Page, email: string) {
  await pressButton(page, 'Apply as an artist');
  await page.getByRole('checkbox', { name: "I'm 18 or over" }).click();
  await page.getByRole('checkbox', { name: 'I accept the community guidelines' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await pressButton(page, 'Create account');
}

async function submitApplication(page: Page, displayName: string) {
  await pickFiles(page, getLookPaths(1), 'Add a profile picture');
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('checkbox', { name: 'Bridal' }).click();
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByLabel('Price per session').fill('70');
  await pressButton(page, 'Save and continue');
  await pickFiles(page, getLookPaths(3));
  await page.getByLabel('Instagram handle').fill('@zuri.paints');
  await pressButton(page, 'Submit application');
  await expect(page.getByRole('heading', { name: 'Your application is in' })).toBeVisible();
}

async function approveApplication(directorPage: Page, displayName: string) {
  await (await findQueueCard(directorPage, displayName)).click();
  await pressButton(directorPage, 'Approve');
  await pressButton(directorPage, 'Approve and list');
}

async function completeChecklist(page: Page) {
  await pressButton(page, /^Set your hours/);
  await page.getByRole('button', { name: 'Add hours on Monday' }).waitFor();
  await pressButton(page, 'Add hours');
  const weekdays = page.getByRole('dialog').getByRole('checkbox');
  await expect(weekdays).toHaveCount(7);
  for (const weekday of await weekdays.all()) {
    await weekday.check();
  }
  await pressButton(page, 'Save');
  await expect(page.getByText(/^56 hours a week/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Test your camera/);
  await pressButton(page, 'Done');
  await expect(page.getByRole('heading', { name: 'No session coming up' })).toBeVisible();
  await expect(page.getByText('Get ready to teach')).toHaveCount(0);
}

async function requestSession(clientPage: Page, displayName: string) {
  await clientPage.getByRole('radio', { name: 'Find an artist' }).click();
  await pressButton(clientPage, new RegExp(displayName));
  await clientPage.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await clientPage.getByRole('radio', { name: '10:00 AM', exact: true }).click();
  await pressButton(clientPage, 'Send request');
}

/** Makes the artist's only booking start now, and returns its id. */
async function advanceToSessionStart(email: string) {
  const [booking] = (await (await createUserApi({ email })).listBookings()).data.items;
  await advanceRoomTime(booking!.id, (Date.parse(booking!.startAt) - Date.now()) / MINUTE_MS);
  return booking!.id;
}

test('a new artist goes from sign-up to her first client record', async ({
  openArtistApp,
  openClientApp,
}) => {
  test.setTimeout(300_000);
  const email = `${randomUUID()}@example.com`;
  // Letters only: the contact check refuses a run of digits in a display name.
  const displayName = `Zuri ${randomUUID().replace(/[^a-f]/g, '')}`;
  const page = await openArtistApp();

  await signUp(page, email);
  await submitApplication(page, displayName);
  const directorPage = await openArtistApp(await createArtist({ role: 'director' }));
  await approveApplication(directorPage, displayName);
  await expect(page.getByRole('heading', { name: 'Hello, Zuri' })).toBeVisible();
  await completeChecklist(page);

  const clientPage = await openClientApp(await createClientUser());
  await requestSession(clientPage, displayName);
  await pressButton(page, /^1 new request/);
  await pressButton(page, 'Accept');
  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: /^Next session: Priya/ })).toBeVisible();

  const bookingId = await advanceToSessionStart(email);
  await pressButton(page, 'Join');
  await pressButton(page, 'Join call');
  await pressButton(clientPage, 'Answer');
  await expectRemoteFrames(page, clientPage);
  await advanceRoomTime(bookingId, 10);
  await pressButton(page, 'End');
  await pressButton(page, 'End call');
  await page.getByRole('textbox', { name: 'Private notes' }).fill('Keep the chin level');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Earnings this month.*\$70/ })).toBeVisible();
  await openTab(page, 'Clients');
  await pressButton(page, /^Priya, .*1 session/);
  await expect(page.getByText('Keep the chin level')).toBeVisible();
});
