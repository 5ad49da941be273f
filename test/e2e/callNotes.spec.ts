import { createUserApi } from './helpers/backend';
import {
  advanceRoomTime,
  createDueBooking,
  joinAsArtist,
  openPrejoin,
  startCall,
} from './helpers/call';
import { expect, pressButton, test } from './helpers/fixtures';

test("the call's notes continue in Post-session, and the client then sees the products", async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page, client, bookingId } = await startCall({ openArtistApp, openClientApp });
  const notes = page.getByRole('textbox', { name: 'Private notes' });
  const products = page.getByRole('textbox', { name: 'Recommended products' });
  await pressButton(page, /^Notes/);
  await page.getByRole('checkbox', { name: 'Skin tint, shade 11' }).click();
  await page.getByRole('radio', { name: 'Notes' }).click();
  await notes.fill('Keep the chin level');
  await pressButton(page, 'Close notes');

  await advanceRoomTime(bookingId, 10);
  await pressButton(page, 'End');
  await pressButton(page, 'End call');

  await expect(notes).toHaveValue('Keep the chin level');
  await expect(products).toHaveValue('Skin tint, shade 11');
  const clientPage = await openClientApp(client);
  await pressButton(clientPage, /Amara Okafor.*Completed/);
  await expect(clientPage.getByText('Skin tint, shade 11', { exact: true })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Brown gel liner' }).click();
  await pressButton(page, 'Done');

  await expect(clientPage.getByText('Skin tint, shade 11 Brown gel liner')).toBeVisible();
  await expect(clientPage.getByText('Keep the chin level')).toHaveCount(0);
});

test('sensitivities appear in the lobby and in the call', async ({ openArtistApp }) => {
  const { artist, client } = await createDueBooking();
  const api = await createUserApi(artist);
  await api.updateBeautyProfile({
    path: { client_id: client.id },
    body: { sensitivities: 'Latex' },
  });
  const page = await openArtistApp(artist);

  await openPrejoin(page);
  await expect(page.getByRole('button', { name: 'Join call' })).toBeVisible();
  await expect(page.getByText('Sensitivities: Latex').filter({ visible: true })).toHaveCount(1);

  await pressButton(page, 'Join call');
  await pressButton(page, /^Notes/);
  await expect(page.getByRole('dialog', { name: 'Session notes' })).toContainText('Latex');
});

test("the sheet's Chat tab sends a message during the call", async ({ openArtistApp }) => {
  const { artist, client, bookingId } = await createDueBooking();
  const page = await openArtistApp(artist);
  await joinAsArtist(page);
  await pressButton(page, /^Notes/);
  const sheet = page.getByRole('dialog', { name: 'Session notes' });

  await sheet.getByRole('radio', { name: 'Chat' }).click();
  await sheet.getByRole('textbox').fill('Face the window');
  await pressButton(page, /^Send/);

  const clientApi = await createUserApi(client);
  const path = { booking_id: bookingId };
  await expect
    .poll(async () => (await clientApi.getClientBooking({ path })).data.unreadCount)
    .toBe(1);
});
