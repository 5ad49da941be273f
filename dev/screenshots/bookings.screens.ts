import { createArtist, createBooking, createClientUser } from '../../test/e2e/helpers/backend';
import { expect, openTab, pressButton, test } from '../../test/e2e/helpers/fixtures';
import { BUSY_ARTIST } from '../testAccounts';

import { captureScreen, failRequests, stallRequests } from './capture';

const NEW_ARTIST = { email: 'lena@example.com' };

test('requests', async ({ openArtistApp }) => {
  const page = await openArtistApp(BUSY_ARTIST);
  await openTab(page, 'Requests');
  await captureScreen(page, 'requests');
  await page.getByRole('button', { name: 'Decline' }).first().click();
  await captureScreen(page, 'requests-decline');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await captureScreen(page, 'requests-offline');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: /^Jules/ }).click();
  await captureScreen(page, 'booking-requested');
});

test('schedule', async ({ openArtistApp }) => {
  const page = await openArtistApp(BUSY_ARTIST);
  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedule');
  await page
    .getByRole('button', { name: /Confirmed/ })
    .first()
    .click();
  await captureScreen(page, 'booking-confirmed');
  await pressButton(page, 'Cancel session');
  await captureScreen(page, 'booking-cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'schedule-past');
  await page
    .getByRole('button', { name: /Completed/ })
    .first()
    .click();
  await captureScreen(page, 'booking-completed');
});

test('bookings that ended without a session', async ({ openArtistApp }) => {
  const artist = await createArtist({ timeZone: 'America/New_York' });
  const client = await createClientUser({ firstName: 'Maximiliana-Alexandrina Wolfeschlegelste' });
  const labels = {
    cancelled_client: 'Cancelled',
    no_show: 'No-show',
    incomplete: 'Incomplete',
  } as const;
  for (const status of Object.keys(labels) as (keyof typeof labels)[]) {
    await createBooking(artist, client, { status, startsInMinutes: -3000 });
  }
  const page = await openArtistApp(artist);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'schedule-long-name');
  for (const label of Object.values(labels)) {
    await page.getByRole('button', { name: label }).click();
    await captureScreen(page, `booking-${label.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

for (const tab of ['Requests', 'Schedule']) {
  test(`${tab} without data`, async ({ openArtistApp }) => {
    const name = tab.toLowerCase();
    const emptyPage = await openArtistApp(NEW_ARTIST, { timezoneId: 'Europe/Berlin' });
    await openTab(emptyPage, tab);
    await captureScreen(emptyPage, `${name}-empty`);

    const loadingPage = await openArtistApp(BUSY_ARTIST, {
      prepare: page => stallRequests(page, '/bookings'),
    });
    await openTab(loadingPage, tab);
    await captureScreen(loadingPage, `${name}-loading`, { isLoading: true });

    const failingPage = await openArtistApp(BUSY_ARTIST, {
      prepare: page => failRequests(page, '/bookings'),
    });
    await openTab(failingPage, tab);
    await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(failingPage, `${name}-error`);
  });
}
