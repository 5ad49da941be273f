import {
  createArtist,
  createBooking,
  createClientUser,
  createUserApi,
  type TestUser,
} from './helpers/backend';
import { startCall } from './helpers/call';
import { expect, openTab, pressButton, test } from './helpers/fixtures';

const REASON = 'Unprofessional conduct';
const SUSPENDED_TITLE = 'Your account is suspended';

async function suspendArtist(artist: TestUser) {
  const api = await createUserApi(await createArtist({ role: 'director' }));
  await api.suspendArtist({ path: { artist_id: artist.id }, body: { reason: REASON } });
}

test("suspension and reinstatement reach the artist's open app", async ({ openArtistApp }) => {
  const artist = await createArtist();
  const page = await openArtistApp(artist);
  await expect(page.getByRole('heading', { name: 'Hello, Amara' })).toBeVisible();
  const directorPage = await openArtistApp(await createArtist({ role: 'director' }));
  await openTab(directorPage, 'Pros');
  await directorPage.getByRole('textbox', { name: 'Search' }).fill(artist.email);
  await expect(directorPage.getByRole('button', { name: /^Amara Okafor/ })).toHaveCount(1);
  await pressButton(directorPage, 'Amara Okafor');

  await pressButton(directorPage, 'Suspend');
  await directorPage.getByRole('radio', { name: REASON }).click();
  await pressButton(directorPage, 'Confirm suspension');

  await expect(page.getByText(SUSPENDED_TITLE)).toBeVisible();
  await expect(page.getByText(REASON, { exact: true })).toBeVisible();

  await pressButton(directorPage, 'Reinstate');
  await pressButton(directorPage, 'Reinstate and list');

  await expect(page.getByRole('heading', { name: 'Hello, Amara' })).toBeVisible();
});

test('suspension unlists the artist, cancels her bookings and tells the client', async () => {
  const [artist, client] = [await createArtist(), await createClientUser()];
  const booking = await createBooking(artist, client, { startsInMinutes: 3000 });
  const api = await createUserApi(client);
  expect((await api.listUpcomingReminders()).data.items).toHaveLength(2);

  await suspendArtist(artist);

  await expect(api.getListedArtist({ path: { artist_id: artist.id } })).rejects.toMatchObject({
    status: 404,
  });
  expect((await api.getClientBooking({ path: { booking_id: booking.id } })).data).toMatchObject({
    status: 'cancelled_artist',
    cancelReason: 'suspended',
  });
  expect((await api.listNotifications()).data.items).toMatchObject([{ kind: 'booking_cancelled' }]);
  expect((await api.listUpcomingReminders()).data.items).toEqual([]);
});

test('a token issued before the suspension can neither accept nor join', async () => {
  const [artist, client] = [await createArtist(), await createClientUser()];
  const request = await createBooking(artist, client, {
    status: 'requested',
    startsInMinutes: 3000,
  });
  const dueBooking = await createBooking(artist, client, { startsInMinutes: -1 });
  const api = await createUserApi(artist);

  await suspendArtist(artist);

  const refusal = { status: 403, response: { data: { code: 'suspended' } } };
  await expect(api.acceptBooking({ path: { booking_id: request.id } })).rejects.toMatchObject(
    refusal,
  );
  await expect(api.createRoom({ path: { booking_id: dueBooking.id } })).rejects.toMatchObject(
    refusal,
  );
});

test('suspension closes a live call for both parties', async ({ openArtistApp, openClientApp }) => {
  const { page, clientPage, artist } = await startCall({ openArtistApp, openClientApp });

  await suspendArtist(artist);

  await expect(clientPage.getByText('The room has closed.')).toBeVisible();
  await expect(page.getByText(SUSPENDED_TITLE)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});
