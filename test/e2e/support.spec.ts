import { createArtist, createBooking, createClientUser } from './helpers/backend';
import { attachScreenshot, openUpcomingBooking, sendMessage } from './helpers/chat';
import { expect, openTab, pressButton, test } from './helpers/fixtures';

test('a problem reported from Booking detail is open in Support and linked to it', async ({
  openArtistApp,
}) => {
  const artist = await createArtist();
  await createBooking(artist, await createClientUser(), {
    startsInMinutes: 3000,
    goalNote: 'Graphic liner',
  });
  const page = await openArtistApp(artist);
  await openUpcomingBooking(page);

  await pressButton(page, 'Report a problem');
  await page.getByRole('textbox', { name: 'Description' }).fill('Her makeup list is empty.');
  await pressButton(page, 'Send to support');

  await expect(page.getByRole('heading', { name: 'Support' })).toBeVisible();
  await pressButton(page, /^Session problem, Open, .* Priya/);
  await pressButton(page, /^Session with Priya/);
  await expect(page.getByText('Graphic liner').filter({ visible: true })).toBeVisible();
});

test("a suspended artist's ticket goes from open to answered to closed", async ({
  openArtistApp,
}) => {
  const artist = await createArtist({ status: 'suspended' });
  const description = `Please review ${artist.email}.`;
  const page = await openArtistApp(artist);
  const directorPage = await openArtistApp(await createArtist({ role: 'director' }));
  await openTab(directorPage, 'Support');

  await pressButton(page, 'Contact support');
  await pressButton(page, 'New ticket');
  await page.getByRole('textbox', { name: 'Description' }).fill(description);
  await attachScreenshot(page);
  await pressButton(page, 'Send to support');
  await expect(page.getByRole('button', { name: /^App problem, Open/ })).toBeVisible();

  const card = directorPage.getByRole('button', { name: description });
  await expect(async () => {
    await directorPage.mouse.move(195, 400);
    await directorPage.mouse.wheel(0, 400);
    await card.click({ timeout: 1000 });
  }).toPass();
  const thumbnail = directorPage.getByRole('button', { name: 'View screenshot' }).locator('img');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
  await sendMessage(directorPage, 'We are looking into it.');
  await pressButton(page, /^App problem, Answered/);
  await expect(page.getByRole('article', { name: 'Support: We are looking' })).toBeVisible();

  await pressButton(directorPage, 'Close ticket');
  await pressButton(directorPage, 'Yes, close it');
  await expect(page.getByText('This ticket is closed.')).toBeVisible();
});
