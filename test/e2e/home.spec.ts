import { createArtist, createBooking, createClientUser } from './helpers/backend';
import { expect, pressButton, test } from './helpers/fixtures';
import { stallApi, waitUntilHomeIsPersisted } from './helpers/warmStart';

test('a warm start shows Home while the API does not answer', async ({ openArtistApp }) => {
  const artist = await createArtist();
  await createBooking(artist, await createClientUser(), { startsInMinutes: 3000 });
  const page = await openArtistApp(artist);
  await waitUntilHomeIsPersisted(page);

  await stallApi(page);
  await page.reload();

  await expect(page.getByRole('button', { name: /^Next session: Priya/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Earnings this month/ })).toBeVisible();
});

test('a request arrives on Home, and once accepted is the next session', async ({
  openArtistApp,
}) => {
  const [artist, client] = [await createArtist(), await createClientUser()];
  const page = await openArtistApp(artist);
  await expect(page.getByText('No new requests')).toBeVisible();

  await createBooking(artist, client, { status: 'requested', startsInMinutes: 3000 });
  await pressButton(page, /^1 new request/);
  await pressButton(page, 'Accept');
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: /^Next session: Priya/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('Earnings shows what is booked ahead and leads to Schedule', async ({ openArtistApp }) => {
  const artist = await createArtist();
  await createBooking(artist, await createClientUser(), { startsInMinutes: 3000 });
  const page = await openArtistApp(artist);

  await pressButton(page, /^Earnings this month/);
  await pressButton(page, /^\$65 booked ahead/);

  await expect(page.getByRole('button', { name: /^Priya, .* Confirmed/ })).toBeVisible();
});
