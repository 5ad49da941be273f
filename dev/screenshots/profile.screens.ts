import { createArtist } from '../../test/e2e/helpers/backend';
import { openTab, pressButton, test } from '../../test/e2e/helpers/fixtures';
import { BUSY_ARTIST, REGULAR_CLIENT } from '../testAccounts';

import { captureScreen, stallRequests } from './capture';

test('profile', async ({ openArtistApp }) => {
  const page = await openArtistApp(BUSY_ARTIST);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await page.getByRole('button', { name: 'View picture 3' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-portfolio');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-settings');
  await pressButton(page, 'Edit portfolio');
  await captureScreen(page, 'edit-portfolio');
  await pressButton(page, 'Remove picture 2');
  await captureScreen(page, 'edit-portfolio-remove');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await captureScreen(page, 'profile-offline');
});

test('profile without pictures', async ({ openArtistApp }) => {
  const artist = await createArtist({ displayName: 'Maximiliana-Alexandrina Wolfeschlegelste' });
  const page = await openArtistApp(artist);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-long-name');

  const loadingPage = await openArtistApp(artist, {
    prepare: newPage => stallRequests(newPage, '/portfolio'),
  });
  await openTab(loadingPage, 'Profile');
  await captureScreen(loadingPage, 'profile-loading', { isLoading: true });
});

test('time zone prompt', async ({ openArtistApp }) => {
  const page = await openArtistApp(BUSY_ARTIST, {
    timezoneId: 'Europe/Berlin',
    storage: { 'artist.plain.declined-time-zone': '' },
  });
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'time-zone-prompt');
});

test("the reference client's artist list", async ({ openClientApp }) => {
  const page = await openClientApp(REGULAR_CLIENT);
  await page.getByRole('radio', { name: 'Find an artist' }).click();
  await captureScreen(page, 'client-artists');
});
