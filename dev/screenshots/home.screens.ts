import { createArtist, createBooking, createClientUser } from '../../test/e2e/helpers/backend';
import { expect, pressButton, test } from '../../test/e2e/helpers/fixtures';
import { createArtistWithPortfolio } from '../../test/e2e/helpers/images';
import { BUSY_ARTIST } from '../testAccounts';

import { captureScreen, failRequests, stallRequests } from './capture';

const NEW_YORK = { timeZone: 'America/New_York' };
const EARNINGS_BUTTON = /^Earnings this month/;

test('home and earnings of a busy pro', async ({ openArtistApp }) => {
  const page = await openArtistApp(BUSY_ARTIST);
  await expect(page.getByRole('button', { name: EARNINGS_BUTTON })).toBeVisible();
  await captureScreen(page, 'home');
  await page.context().setOffline(true);
  await captureScreen(page, 'home-offline');
  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await page.getByRole('button', { name: 'Support' }).evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'home-end');
  await pressButton(page, EARNINGS_BUTTON);
  await captureScreen(page, 'earnings');
});

test('home with a due session', async ({ openArtistApp }) => {
  const artist = await createArtistWithPortfolio(3, { ...NEW_YORK, sessionMinutes: 45 });
  const client = await createClientUser();
  for (const daysAgo of [1, 2, 3, 4, 5, 30, 31, 32, 33, 60, 61, 62, 90, 91, 120, 121, 150]) {
    await createBooking(artist, client, { status: 'completed', startsInMinutes: -daysAgo * 1440 });
  }
  await createBooking(artist, client);
  await createBooking(artist, await createClientUser({ firstName: 'Noor' }), {
    startsInMinutes: 154,
    goalNote: 'Winged liner for hooded eyes',
  });
  for (const firstName of ['Maya', 'Jules', 'Sofia']) {
    await createBooking(artist, await createClientUser({ firstName }), {
      status: 'requested',
      startsInMinutes: 3000,
    });
  }
  const page = await openArtistApp(artist);
  await expect(page.getByRole('button', { name: 'Join' })).toBeEnabled();
  await captureScreen(page, 'home-due');
});

test('home with a due session and long names', async ({ openArtistApp }) => {
  const longName = 'Maximiliana-Alexandrina Wolfeschlegelste';
  const artist = await createArtist({ ...NEW_YORK, displayName: longName });
  const client = await createClientUser({ firstName: longName });
  await createBooking(artist, client, { goalNote: 'Soft glam for a wedding. '.repeat(20) });
  await createBooking(artist, client, { startsInMinutes: 90 });
  await createBooking(artist, client, { status: 'completed', startsInMinutes: -90 });
  await createBooking(artist, client, { status: 'requested', startsInMinutes: 3000 });
  const page = await openArtistApp(artist);
  await expect(page.getByRole('button', { name: 'Join' })).toBeEnabled();
  await captureScreen(page, 'home-long-name');
  await pressButton(page, EARNINGS_BUTTON);
  await captureScreen(page, 'earnings-long-name');
});

test('home and earnings of a new pro', async ({ openArtistApp }) => {
  const page = await openArtistApp(await createArtist(NEW_YORK));
  await expect(page.getByText('Get ready to teach')).toBeVisible();
  await captureScreen(page, 'home-new');
  await pressButton(page, EARNINGS_BUTTON);
  await captureScreen(page, 'earnings-empty');
});

for (const name of ['home', 'earnings']) {
  test(`${name} without data`, async ({ openArtistApp }) => {
    async function openScreen(interceptRequests: typeof failRequests) {
      const page = await openArtistApp(BUSY_ARTIST, {
        prepare: newPage => interceptRequests(newPage, `/${name}`),
      });
      await expect(page.getByText('Hello, Amara')).toBeVisible();
      if (name === 'earnings') {
        await pressButton(page, EARNINGS_BUTTON);
      }
      return page;
    }
    await captureScreen(await openScreen(stallRequests), `${name}-loading`, { isLoading: true });

    const failingPage = await openScreen(failRequests);
    await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(failingPage, `${name}-error`);
  });
}
