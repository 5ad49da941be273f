import type { Page } from '@playwright/test';

import { createArtist, createBooking, createClientUser, createUserApi } from './helpers/backend';
import { openChat, openUpcomingBooking, sendMessage } from './helpers/chat';
import { expect, type OpenApp, pressButton, test } from './helpers/fixtures';

async function createChat() {
  const [artist, client] = [await createArtist(), await createClientUser()];
  const booking = await createBooking(artist, client, { startsInMinutes: 3000 });
  const clientApi = await createUserApi(client);
  const sendAsClient = (body: string) =>
    clientApi.sendClientMessage({ path: { booking_id: booking.id }, body: { body } });
  return { artist, client, sendAsClient };
}

async function openChatInBothApps(openArtistApp: OpenApp, openClientApp: OpenApp) {
  const { artist, client } = await createChat();
  const [page, clientPage] = [await openArtistApp(artist), await openClientApp(client)];
  await pressButton(clientPage, /Amara Okafor/);
  await openChat(page);
  return { page, clientPage };
}

/** The list is inverted, so the newest message comes first in the document. */
async function expectMessages(page: Page, oldestFirst: string[]) {
  await expect(page.getByRole('article')).toHaveText([...oldestFirst].reverse());
}

test('a message with a phone number is not delivered, and its sender is warned', async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page, clientPage } = await openChatInBothApps(openArtistApp, openClientApp);

  await sendMessage(page, 'text me 555 123 4567');
  await expect(page.getByText("Personal contact details can't be shared.")).toBeVisible();
  await expect(page.getByText('555 123 4567', { exact: true })).toBeVisible();
  await sendMessage(page, 'Write to me here');

  await expectMessages(clientPage, ['Write to me here']);
});

test('emoji and right-to-left text arrive live in both directions', async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page, clientPage } = await openChatInBothApps(openArtistApp, openClientApp);
  const [emojiText, arabicText] = ['Ready? 👰🏽‍♀️💄', 'نعم، أراك غدًا!'];

  await sendMessage(page, emojiText);
  await expectMessages(clientPage, [emojiText]);
  await sendMessage(clientPage, arabicText);

  await expectMessages(page, [emojiText, arabicText]);
  await expect(page.getByRole('article').getByText(arabicText)).toHaveCSS('direction', 'rtl');
});

test('messages sent during a disconnection arrive once and in order', async ({ openArtistApp }) => {
  const { artist, sendAsClient } = await createChat();
  let isDisconnected = false;
  const page = await openArtistApp(artist, {
    prepare: newPage =>
      newPage.routeWebSocket(/\/events$/, socket =>
        socket.connectToServer().onMessage(message => {
          if (isDisconnected) {
            void socket.close();
          } else {
            socket.send(message);
          }
        }),
      ),
  });
  await sendAsClient('Before');
  await openChat(page);
  await expectMessages(page, ['Before']);

  isDisconnected = true;
  await page.context().setOffline(true);
  await page.getByRole('textbox').fill('Typed offline');
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  for (const body of ['First', 'Second', 'Third']) {
    await sendAsClient(body);
  }
  isDisconnected = false;
  await page.context().setOffline(false);

  await expectMessages(page, ['Before', 'First', 'Second', 'Third']);
});

test('the unread count rises live and clears when the chat is read', async ({ openArtistApp }) => {
  const { artist, sendAsClient } = await createChat();
  const page = await openArtistApp(artist);
  await openUpcomingBooking(page);

  await sendAsClient('Hello');
  await sendAsClient('Are you there?');
  await pressButton(page, 'Chat, 2 unread');
  await expectMessages(page, ['Hello', 'Are you there?']);
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Chat', exact: true })).toBeVisible();
});

test('scrolling up loads older messages', async ({ openArtistApp }) => {
  const { artist, sendAsClient } = await createChat();
  for (let index = 1; index <= 40; index++) {
    await sendAsClient(`Step ${index}`);
  }
  const page = await openArtistApp(artist);
  await openChat(page);
  await page.getByRole('article', { name: 'Priya: Step 40' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Step 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('blocking the client from the menu makes the chat read-only for both', async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page, clientPage } = await openChatInBothApps(openArtistApp, openClientApp);

  await pressButton(page, 'More');
  await pressButton(page, 'Block Priya');
  await pressButton(page, 'Block');

  await expect(page.getByText(/read-only/)).toBeVisible();
  await expect(clientPage.getByText(/read-only/)).toBeVisible();
});
