import type { Locator, Page } from '@playwright/test';

import {
  type BookingOptions,
  createArtist,
  createBooking,
  createClientUser,
  devApi,
} from './backend';
import { expect, type OpenApp, type OpenOptions, openTab, pressButton } from './fixtures';

export interface Apps {
  openArtistApp: OpenApp;
  openClientApp: OpenApp;
}

/** By default, the booking started a minute ago. */
export async function createDueBooking(options: BookingOptions = {}, clientOptions = {}) {
  const [artist, client] = [await createArtist(), await createClientUser(clientOptions)];
  const booking = await createBooking(artist, client, { startsInMinutes: -1, ...options });
  return { artist, client, bookingId: booking.id };
}

export async function advanceRoomTime(bookingId: string, minutes: number): Promise<void> {
  await devApi.post(`/bookings/${bookingId}/advance-time`, { minutes });
}

export async function openBookingDetail(page: Page): Promise<void> {
  await openTab(page, 'Schedule');
  await page
    .getByRole('button', { name: /, (Confirmed|In progress|Completed)$/ })
    .first()
    .click();
}

export async function openPrejoin(page: Page): Promise<void> {
  await openBookingDetail(page);
  await pressButton(page, /^(Join|Rejoin)$/);
}

export async function joinAsArtist(page: Page): Promise<void> {
  await openPrejoin(page);
  await pressButton(page, 'Join call');
}

export async function joinAsClient(page: Page): Promise<void> {
  await pressButton(page, /Amara Okafor.*\d:\d\d/);
  await pressButton(page, 'Join');
}

export function getVideo(page: Page, label: string | RegExp = /'s video$/): Locator {
  return page.getByLabel(label).locator('video');
}

/** Waits until each page has decoded further frames of the other party's video. */
export async function expectRemoteFrames(...pages: Page[]): Promise<void> {
  const timeout = 40_000;
  for (const page of pages) {
    await expect(page.getByText(/^(Good|Fair|Poor) connection$/)).toBeVisible({ timeout });
    const getFrameCount = () =>
      getVideo(page).evaluate(
        (video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames,
      );
    const initialCount = await getFrameCount();
    await expect.poll(getFrameCount, { timeout }).toBeGreaterThan(initialCount + 2);
  }
}

export async function startCall(
  apps: Apps,
  artistOptions: OpenOptions = {},
  clientOptions = artistOptions,
) {
  const { artist, client, bookingId } = await createDueBooking();
  const clientPage = await apps.openClientApp(client, clientOptions);
  await joinAsClient(clientPage);
  const page = await apps.openArtistApp(artist, artistOptions);
  await joinAsArtist(page);
  await expectRemoteFrames(page, clientPage);
  return { page, clientPage, artist, client, bookingId };
}

/** Collects the signals that the page sends and receives. */
export function recordSignals(page: Page, signals: any[]): void {
  function recordFrame({ payload }: { payload: string | Buffer }): void {
    const message = JSON.parse(String(payload));
    if (message.type === 'signal') {
      signals.push(message.signal);
    }
  }
  page.on('websocket', socket =>
    socket.on('framesent', recordFrame).on('framereceived', recordFrame),
  );
}
