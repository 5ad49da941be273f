import { createArtist, createBooking, createClientUser, createUserApi } from './helpers/backend';
import { expect, openTab, pressButton, test } from './helpers/fixtures';

function getInstantInDays(dayCount: number, utcTime: string) {
  const day = new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
  return `${day}T${utcTime}:00Z`;
}

test('an applicant cannot accept a request, and it stays requested', async () => {
  const applicant = await createArtist({ status: 'applicant' });
  const booking = await createBooking(applicant, await createClientUser(), {
    status: 'requested',
    startsInMinutes: 3000,
  });
  const api = await createUserApi(applicant);
  const path = { booking_id: booking.id };

  await expect(api.acceptBooking({ path })).rejects.toMatchObject({ status: 403 });

  expect((await api.getBooking({ path })).data.status).toBe('requested');
});

test("an accepted request appears in Schedule at the artist's local time", async ({
  openArtistApp,
}) => {
  const artist = await createArtist({ timeZone: 'Asia/Tokyo' });
  await createBooking(artist, await createClientUser(), {
    status: 'requested',
    startAt: getInstantInDays(3, '05:30'),
  });
  const page = await openArtistApp(artist, { timezoneId: 'Asia/Tokyo' });

  await openTab(page, 'Requests');
  await pressButton(page, 'Accept');
  await openTab(page, 'Schedule');

  await expect(page.getByRole('button', { name: 'Priya, 2:30 PM, Confirmed' })).toBeVisible();
});

test('accepting an overlapping request shows "already booked"', async ({ openArtistApp }) => {
  const [artist, client] = [await createArtist(), await createClientUser()];
  await createBooking(artist, client, { startAt: getInstantInDays(3, '10:00') });
  await createBooking(artist, client, {
    status: 'requested',
    startAt: getInstantInDays(3, '10:30'),
  });
  const page = await openArtistApp(artist);

  await openTab(page, 'Requests');
  await pressButton(page, 'Accept');

  await expect(page.getByText('This time is already booked.')).toBeVisible();
});

test('a request older than 24 hours shows as expired, without Accept', async ({
  openArtistApp,
}) => {
  const artist = await createArtist();
  await createBooking(artist, await createClientUser(), {
    status: 'requested',
    startsInMinutes: 3000,
    ageMinutes: 25 * 60,
  });
  const page = await openArtistApp(artist);

  await openTab(page, 'Requests');

  await expect(page.getByRole('group', { name: 'Request from Priya' })).toContainText('Expired');
  await expect(page.getByRole('button', { name: 'Accept' })).toHaveCount(0);
});

test("the artist's cancellation and its reason reach the client", async ({
  openArtistApp,
  openClientApp,
}) => {
  const [artist, client] = [await createArtist(), await createClientUser()];
  await createBooking(artist, client, { startsInMinutes: 3000 });
  const clientPage = await openClientApp(client);
  await pressButton(clientPage, /Amara Okafor/);
  const page = await openArtistApp(artist);

  await openTab(page, 'Schedule');
  await pressButton(page, /^Priya, .* Confirmed/);
  await pressButton(page, 'Cancel session');
  await page.getByRole('textbox', { name: 'Reason' }).fill('On set that day');
  await pressButton(page, 'Confirm cancellation');

  await expect(clientPage.getByText('On set that day')).toBeVisible();
});

test("the client's cancellation reaches an open Booking detail", async ({
  openArtistApp,
  openClientApp,
}) => {
  const [artist, client] = [await createArtist(), await createClientUser()];
  await createBooking(artist, client, { startsInMinutes: 3000 });
  const page = await openArtistApp(artist);
  await openTab(page, 'Schedule');
  await pressButton(page, /^Priya, .* Confirmed/);
  const clientPage = await openClientApp(client);

  await pressButton(clientPage, /Amara Okafor/);
  await pressButton(clientPage, 'Cancel session');

  await expect(page.getByText('Cancelled by Priya.')).toBeVisible();
});

test("Schedule ignores the device's own daylight saving gap", async ({ openArtistApp }) => {
  const artist = await createArtist({ timeZone: 'America/New_York' });
  // 02:30 on this date does not exist in Berlin.
  await createBooking(artist, await createClientUser(), { startAt: '2038-03-28T06:30:00Z' });
  const page = await openArtistApp(artist, { timezoneId: 'Europe/Berlin' });

  await openTab(page, 'Schedule');

  await expect(page.getByRole('button', { name: 'Priya, 2:30 AM, Confirmed' })).toBeVisible();
});
