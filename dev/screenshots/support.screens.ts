import { createArtist, createBooking, createClientUser } from '../../test/e2e/helpers/backend';
import { attachScreenshot, openUpcomingBooking } from '../../test/e2e/helpers/chat';
import { expect, openTab, pressButton, test } from '../../test/e2e/helpers/fixtures';
import { BUSY_ARTIST } from '../testAccounts';

import { captureScreen, failRequests, stallRequests } from './capture';

const LONG_NAME = 'Maximiliana-Alexandrina Wolfeschlegelste';

test('support', async ({ openArtistApp }) => {
  const page = await openArtistApp(BUSY_ARTIST);
  await pressButton(page, 'Support');
  await captureScreen(page, 'support');
  await pressButton(page, /^Session problem, Answered/);
  await captureScreen(page, 'ticket-answered');
  await pressButton(page, 'Close ticket');
  await captureScreen(page, 'ticket-close');
  await pressButton(page, 'Keep it open');
  await pressButton(page, 'Back');
  await pressButton(page, /^Payment, Closed/);
  await captureScreen(page, 'ticket-closed');
  await pressButton(page, 'Back');

  await pressButton(page, 'New ticket');
  await pressButton(page, 'Send to support');
  await captureScreen(page, 'new-ticket-invalid');
  await pressButton(page, 'Link a session (optional)');
  await captureScreen(page, 'new-ticket-sessions');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await captureScreen(page, 'support-offline');
});

test('new ticket with a session and a screenshot', async ({ openArtistApp }) => {
  const artist = await createArtist({ displayName: LONG_NAME, timeZone: 'America/New_York' });
  const client = await createClientUser({ firstName: LONG_NAME });
  await createBooking(artist, client, { startsInMinutes: 1500 });
  const page = await openArtistApp(artist);
  await openUpcomingBooking(page);
  await pressButton(page, 'Report a problem');
  await page.getByRole('textbox').fill('My camera test shows the picture upside down.');
  await attachScreenshot(page);
  await captureScreen(page, 'new-ticket');
  await pressButton(page, 'Send to support');
  await expect(page.getByRole('button', { name: /^Session problem, Open/ })).toBeVisible();
  await captureScreen(page, 'support-long-name');
  await pressButton(page, /^Session problem, Open/);
  await captureScreen(page, 'ticket-open');
  await pressButton(page, 'View screenshot');
  await captureScreen(page, 'ticket-screenshot');
});

test('support inbox', async ({ openArtistApp }) => {
  const page = await openArtistApp({ email: 'director@example.com' });
  await openTab(page, 'Support');
  await captureScreen(page, 'support-inbox');
  await page.getByRole('radio', { name: 'Answered' }).click();
  await pressButton(page, /^Amara Okafor, Answered/);
  await captureScreen(page, 'director-ticket');
});

test('support without data', async ({ openArtistApp }) => {
  const artist = await createArtist({ status: 'suspended' });
  const emptyPage = await openArtistApp(artist);
  await pressButton(emptyPage, 'Contact support');
  await captureScreen(emptyPage, 'support-empty');

  const loadingPage = await openArtistApp(artist, {
    prepare: page => stallRequests(page, '/tickets'),
  });
  await pressButton(loadingPage, 'Contact support');
  await captureScreen(loadingPage, 'support-loading', { isLoading: true });

  const failingPage = await openArtistApp(artist, {
    prepare: page => failRequests(page, '/tickets'),
  });
  await pressButton(failingPage, 'Contact support');
  await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failingPage, 'support-error');
});
