import { createArtist, createBooking, createClientUser, createUserApi } from './helpers/backend';
import { expect, openTab, pressButton, test } from './helpers/fixtures';

test('the empty list links to Availability', async ({ openArtistApp }) => {
  const page = await openArtistApp(await createArtist());
  await openTab(page, 'Clients');
  await expect(page.getByText('No clients yet')).toBeVisible();

  await pressButton(page, 'Edit availability');

  await expect(page.getByRole('heading', { name: 'Availability' })).toBeVisible();
});

test('scrolling loads the clients beyond the first page', async ({ openArtistApp }) => {
  const artist = await createArtist();
  for (let index = 1; index <= 32; index++) {
    const client = await createClientUser({ firstName: `Client ${index}` });
    await createBooking(artist, client, { status: 'completed', startsInMinutes: -120 * index });
  }
  const page = await openArtistApp(artist);
  await openTab(page, 'Clients');
  await page.getByRole('button', { name: /^Client 1, 1 session/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await page.getByRole('button', { name: /^Client 32, / }).count()).toBe(1);
  }).toPass();
});

test('a label saved in the editor is found by search', async ({ openArtistApp }) => {
  const artist = await createArtist();
  await createBooking(artist, await createClientUser(), { startsInMinutes: 3000 });
  await createBooking(artist, await createClientUser(), { startsInMinutes: 4000 });
  const page = await openArtistApp(artist);
  const rows = page.getByRole('button', { name: /No sessions yet/ });
  await openTab(page, 'Clients');
  await rows.first().click();

  await pressButton(page, 'Edit beauty profile');
  await page.getByRole('textbox', { name: 'Label', exact: true }).fill('Café owner');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByLabel('Search by name or label').fill('CAFE');

  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText('Café owner');
});

test("blocking cancels the client's session", async ({ openArtistApp, openClientApp }) => {
  const [artist, client] = [await createArtist(), await createClientUser()];
  await createBooking(artist, client, { startsInMinutes: 3000 });
  const clientPage = await openClientApp(client);
  const page = await openArtistApp(artist);
  await openTab(page, 'Clients');
  await pressButton(page, /No sessions yet/);

  await pressButton(page, 'More');
  await pressButton(page, 'Block Priya');
  await pressButton(page, 'Block');

  await expect(page.getByRole('button', { name: 'Unblock Priya' })).toBeVisible();
  await expect(clientPage.getByRole('button', { name: /Amara Okafor/ })).toContainText('Cancelled');
});

test('Report opens a ticket for the booking with that client', async ({ openArtistApp }) => {
  const artist = await createArtist();
  const booking = await createBooking(artist, await createClientUser(), { startsInMinutes: 3000 });
  const page = await openArtistApp(artist);
  await openTab(page, 'Clients');
  await pressButton(page, /No sessions yet/);

  await pressButton(page, 'More');
  await pressButton(page, 'Report Priya');
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('She keeps asking for my phone number.');
  await pressButton(page, 'Send to support');

  const api = await createUserApi(artist);
  await expect
    .poll(async () => (await api.listTickets()).data.items)
    .toMatchObject([{ bookingId: booking.id }]);
});
