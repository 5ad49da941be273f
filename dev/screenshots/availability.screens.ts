import { createArtist, createUserApi } from '../../test/e2e/helpers/backend';
import {
  expect,
  type OpenApp,
  type OpenOptions,
  pressButton,
  test,
} from '../../test/e2e/helpers/fixtures';
import { BUSY_ARTIST } from '../testAccounts';

import { captureScreen, failRequests, stallRequests } from './capture';

async function openAvailability(openApp: OpenApp, user: { email: string }, options?: OpenOptions) {
  const page = await openApp(user, options);
  await pressButton(page, 'Availability');
  return page;
}

test('weekly hours', async ({ openArtistApp }) => {
  const page = await openAvailability(openArtistApp, BUSY_ARTIST);
  await captureScreen(page, 'availability');
  await pressButton(page, /^Tuesday, /);
  await captureScreen(page, 'availability-hours');
  await pressButton(page, /^Until, /);
  await page.getByRole('radio', { name: '9 AM', exact: true }).click();
  await captureScreen(page, 'availability-hours-invalid');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'availability-hours-delete');
  await pressButton(page, 'Keep');
  await pressButton(page, 'Close');
  await pressButton(page, 'Copy a day');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureScreen(page, 'availability-copy');
});

test('date exceptions and booking rules', async ({ openArtistApp }) => {
  const page = await openAvailability(openArtistApp, BUSY_ARTIST);
  await pressButton(page, 'Add date exception');
  await captureScreen(page, 'availability-exception-new');
  const selectableDays = page.getByRole('checkbox', { disabled: false });
  await selectableDays.first().click();
  await selectableDays.nth(Math.min(2, (await selectableDays.count()) - 1)).click();
  await captureScreen(page, 'availability-exception-range');
  await pressButton(page, 'Close');
  await pressButton(page, / only$/);
  await captureScreen(page, 'availability-exception-hours');
  await pressButton(page, 'Close');
  await pressButton(page, /^Minimum notice/);
  await captureScreen(page, 'availability-notice');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await captureScreen(page, 'availability-offline');
});

test('hours around the clock on a 24-hour device', async ({ openArtistApp }) => {
  const artist = await createArtist({ timeZone: 'America/New_York' });
  const rows = [
    { weekday: 1, startMinute: 0, endMinute: 90 },
    { weekday: 2, startMinute: 615, endMinute: 645 },
    { weekday: 3, startMinute: 630, endMinute: 765 },
    { weekday: 0, startMinute: 1350, endMinute: 1440 },
  ];
  const api = await createUserApi(artist);
  await api.replaceAvailability({ body: { rows, bufferMinutes: 0, minNoticeHours: 24 } });
  const page = await openAvailability(openArtistApp, artist, { locale: 'en-GB' });
  await captureScreen(page, 'availability-24-hours');
});

test('availability without data', async ({ openArtistApp }) => {
  const artist = await createArtist({ timeZone: 'America/New_York' });
  await captureScreen(await openAvailability(openArtistApp, artist), 'availability-empty');

  const loadingPage = await openAvailability(openArtistApp, artist, {
    prepare: page => stallRequests(page, '/availability'),
  });
  await captureScreen(loadingPage, 'availability-loading', { isLoading: true });

  const failingPage = await openAvailability(openArtistApp, artist, {
    prepare: page => failRequests(page, '/availability'),
  });
  await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failingPage, 'availability-error');
});
