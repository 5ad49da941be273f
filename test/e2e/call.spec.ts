import { FAKE_CALL_KEY, FAKE_DROP_CHANNEL, FAKE_REFUSAL_KEY } from '../../dev/callSettings';
import { DENIED_PERMISSIONS_KEY } from '../../dev/storageKeys';

import { createArtist, createBooking, createClientUser, createUserApi } from './helpers/backend';
import {
  advanceRoomTime,
  createDueBooking,
  expectRemoteFrames,
  getVideo,
  joinAsArtist,
  openBookingDetail,
  openPrejoin,
  startCall,
} from './helpers/call';
import { expect, openTab, pressButton, test } from './helpers/fixtures';

test.describe.configure({ timeout: 180_000 });

test('a client requests a slot, the artist accepts, and they meet on video', async ({
  openArtistApp,
  openClientApp,
}) => {
  const displayName = `Noor ${Math.random()
    .toString(36)
    .replace(/[^a-z]/g, '')}`;
  const artist = await createArtist({
    displayName,
    timeZone: 'Asia/Tokyo',
    isAlwaysAvailable: true,
  });
  const clientPage = await openClientApp(await createClientUser());
  const page = await openArtistApp(artist, { timezoneId: 'Asia/Tokyo' });
  await openTab(page, 'Requests');

  await clientPage.getByRole('radio', { name: 'Find an artist' }).click();
  await pressButton(clientPage, new RegExp(displayName));
  await clientPage.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await clientPage.getByRole('radio', { name: '5:30 AM', exact: true }).click();
  await pressButton(clientPage, 'Send request');
  await pressButton(page, 'Accept');
  await openTab(page, 'Schedule');
  await pressButton(page, 'Priya, 2:30 PM, Confirmed');

  const [booking] = (await (await createUserApi(artist)).listBookings()).data.items;
  await advanceRoomTime(booking!.id, (Date.parse(booking!.startAt) - Date.now()) / 60_000 - 4);
  await pressButton(page, 'Join');
  await pressButton(page, 'Join call');
  await expect(clientPage.getByText(`${displayName} is calling`)).toBeVisible();
  await pressButton(clientPage, 'Answer');

  await expectRemoteFrames(page, clientPage);
});

test('Join is disabled 20 minutes before the start, and opens the call at 4', async ({
  openArtistApp,
}) => {
  const artist = await createArtist();
  const booking = await createBooking(artist, await createClientUser(), { startsInMinutes: 20 });
  const page = await openArtistApp(artist);
  await openBookingDetail(page);
  await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeDisabled();

  await advanceRoomTime(booking.id, 16);
  await pressButton(page, 'Join');
  await pressButton(page, 'Join call');

  await expect(page.getByText('Waiting for Priya')).toBeVisible();
});

for (const permission of ['camera', 'microphone']) {
  test(`a denied ${permission} does not join until it is allowed`, async ({ openArtistApp }) => {
    const { artist, bookingId } = await createDueBooking();
    const page = await openArtistApp(artist, { storage: { [DENIED_PERMISSIONS_KEY]: permission } });
    const joinButton = page.getByRole('button', { name: 'Join call' });

    await openPrejoin(page);

    await expect(page.getByText(`Allow ${permission} access`)).toBeVisible();
    await expect(joinButton).toBeDisabled();
    const api = await createUserApi(artist);
    const { data: booking } = await api.getBooking({ path: { booking_id: bookingId } });
    expect(booking.status).toBe('confirmed');
    await pressButton(page, 'Open Settings');
    await expect(joinButton).toBeEnabled();
  });
}

test('ending after 10 minutes completes the booking and releases the camera', async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page, clientPage, artist, bookingId } = await startCall({ openArtistApp, openClientApp });
  const stream = await getVideo(page, 'Your video').evaluateHandle(
    (video: HTMLVideoElement) => video.srcObject as MediaStream,
  );
  await advanceRoomTime(bookingId, 10);

  await pressButton(page, 'End');
  await pressButton(page, 'End call');

  await expect(clientPage.getByText('Amara Okafor left the call')).toBeVisible();
  const api = await createUserApi(artist);
  await expect
    .poll(async () => (await api.getBooking({ path: { booking_id: bookingId } })).data.status)
    .toBe('completed');
  const trackStates = await stream.evaluate(value =>
    value.getTracks().map(track => track.readyState),
  );
  expect(trackStates).toEqual(['ended', 'ended']);
});

test('the call warns at 5 minutes, and closes 10 minutes after the end', async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page, clientPage, bookingId } = await startCall({ openArtistApp, openClientApp });

  await advanceRoomTime(bookingId, 54);
  await expect(page.getByText(/min left in this session/)).toBeVisible();
  await advanceRoomTime(bookingId, 5);
  await expect(page.getByRole('timer')).toContainText('Closes in');
  await advanceRoomTime(bookingId, 10);

  await expect(page.getByText('Session complete')).toBeVisible();
  await expect(clientPage.getByText('The room has closed.')).toBeVisible();
});

test('a client who does not join within 15 minutes is a no-show', async ({ openArtistApp }) => {
  const { artist, bookingId } = await createDueBooking();
  const page = await openArtistApp(artist);
  await joinAsArtist(page);
  await expect(page.getByText(/No-show in 1\d:\d\d/)).toBeVisible();

  await advanceRoomTime(bookingId, 14);

  await expect(page.getByRole('button', { name: 'Session notes' })).toBeVisible();
  await expect(page.getByText("Priya didn't join within 15 minutes").last()).toBeVisible();
});

test('the fake call service simulates a refusal and a drop', async ({ openArtistApp }) => {
  const { artist } = await createDueBooking();
  const storage = { [FAKE_CALL_KEY]: 'true', [FAKE_REFUSAL_KEY]: 'true' };
  const page = await openArtistApp(artist, { storage });
  await joinAsArtist(page);
  await expect(page.getByText("We couldn't let you in")).toBeVisible();

  await page.evaluate(key => localStorage.removeItem(key), FAKE_REFUSAL_KEY);
  await pressButton(page, 'Join again');
  await pressButton(page, 'Join call');
  await expectRemoteFrames(page);
  await page.evaluate(name => new BroadcastChannel(name).postMessage('drop'), FAKE_DROP_CHANNEL);

  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await expectRemoteFrames(page);
});
