import {
  createArtist,
  createBooking,
  createClientUser,
  createUserApi,
} from '../../test/e2e/helpers/backend';
import { openChat, sendMessage } from '../../test/e2e/helpers/chat';
import { expect, pressButton, test } from '../../test/e2e/helpers/fixtures';
import { DENIED_PERMISSIONS_KEY } from '../storageKeys';

import { captureScreen, failRequests, stallRequests } from './capture';

async function createChat(firstName = 'Priya') {
  const artist = await createArtist({ timeZone: 'America/New_York' });
  const client = await createClientUser({ firstName });
  const { id } = await createBooking(artist, client, { startsInMinutes: 1500 });
  return { artist, client, path: { booking_id: id }, messagesPath: `/bookings/${id}/messages` };
}

test('chat', async ({ openArtistApp, openClientApp }) => {
  const { artist, client, path, messagesPath } = await createChat();
  const page = await openArtistApp(artist);
  await openChat(page);
  await captureScreen(page, 'chat-empty');

  const clientPage = await openClientApp(client);
  await pressButton(clientPage, /Amara Okafor/);
  await sendMessage(clientPage, 'Should I put anything on before we start?');
  await expect(page.getByRole('article')).toHaveCount(1);
  await sendMessage(page, 'Just moisturizer. Sit facing a window if you can.');
  await expect(clientPage.getByRole('article')).toHaveCount(2);
  await sendMessage(clientPage, 'Perfect. What if I get stuck later?');
  await expect(page.getByRole('article')).toHaveCount(3);
  await sendMessage(page, 'text me 555 123 4567');
  await expect(page.getByRole('button', { name: 'Edit message' })).toBeVisible();
  await captureScreen(page, 'chat');
  await captureScreen(clientPage, 'client-chat');

  await pressButton(page, 'More');
  await captureScreen(page, 'chat-menu');
  await pressButton(page, 'Close');

  await failRequests(page, messagesPath);
  await sendMessage(page, 'Write to me here any time.');
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await stallRequests(page, messagesPath);
  await sendMessage(page, 'I check it every evening.');
  await page.getByRole('textbox').fill('And bring the cream blush, the gel liner and a mirror.');
  await captureScreen(page, 'chat-unsent');
  await page.context().setOffline(true);
  await captureScreen(page, 'chat-offline');

  await (await createUserApi(client)).cancelClientBooking({ path });
  await expect(clientPage.getByText(/read-only/)).toBeVisible();
  await captureScreen(clientPage, 'client-chat-read-only');
});

test('chat with long text, then read-only', async ({ openArtistApp }) => {
  const { artist, client, path } = await createChat('Maximiliana-Alexandrina Wolfeschlegelste');
  const clientApi = await createUserApi(client);
  for (const body of ['مرحبا، هل أضع كريم الأساس قبل الجلسة؟', `S${'o'.repeat(90)} excited 😍`]) {
    await clientApi.sendClientMessage({ path, body: { body } });
  }
  // Notification banners would cover the header.
  const storage = { [DENIED_PERMISSIONS_KEY]: 'notifications' };
  const page = await openArtistApp(artist, { storage });
  await openChat(page);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(page, 'chat-long-name');
  await clientApi.cancelClientBooking({ path });
  await expect(page.getByText(/read-only/)).toBeVisible();
  await captureScreen(page, 'chat-read-only');
});

test('chat without data', async ({ openArtistApp }) => {
  const { artist, messagesPath } = await createChat();
  const loadingPage = await openArtistApp(artist, {
    prepare: page => stallRequests(page, messagesPath),
  });
  await openChat(loadingPage);
  await captureScreen(loadingPage, 'chat-loading', { isLoading: true });

  const failingPage = await openArtistApp(artist, {
    prepare: page => failRequests(page, messagesPath),
  });
  await openChat(failingPage);
  await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failingPage, 'chat-error');
});
