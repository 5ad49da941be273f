import {
  advanceRoomTime,
  createDueBooking,
  expectRemoteFrames,
  joinAsArtist,
  joinAsClient,
  openPrejoin,
  startCall,
} from '../../test/e2e/helpers/call';
import { expect, openTab, pressButton, test } from '../../test/e2e/helpers/fixtures';
import { FAKE_CALL_KEY, FAKE_DROP_CHANNEL, FAKE_REFUSAL_KEY } from '../callSettings';
import { DENIED_PERMISSIONS_KEY } from '../storageKeys';

import { captureScreen, failRequests } from './capture';

test('call', async ({ openArtistApp, openClientApp }) => {
  const { artist, client, bookingId } = await createDueBooking();
  const page = await openArtistApp(artist);
  await openPrejoin(page);
  await captureScreen(page, 'call-prejoin');
  await pressButton(page, 'Join call');
  await expect(page.getByText('Waiting for Priya')).toBeVisible();
  await captureScreen(page, 'call-waiting');

  const clientPage = await openClientApp(client);
  await expect(clientPage.getByText('Amara Okafor is calling')).toBeVisible();
  await captureScreen(clientPage, 'client-ringing');
  await pressButton(clientPage, 'Answer');
  await expectRemoteFrames(page, clientPage);
  await advanceRoomTime(bookingId, 30);
  await captureScreen(page, 'call');
  await captureScreen(clientPage, 'client-call');

  await pressButton(page, 'Turn pointer on');
  await page.mouse.move(250, 475);
  await page.mouse.down();
  await page.mouse.move(290, 440, { steps: 6 });
  await page.mouse.up();
  await Promise.all([
    captureScreen(page, 'call-pointer'),
    captureScreen(clientPage, 'client-pointer'),
  ]);
  await pressButton(page, 'Turn pointer off');

  await advanceRoomTime(bookingId, 24);
  await expect(page.getByText(/left in this session/)).toBeVisible();
  await captureScreen(page, 'call-warning');
  await pressButton(page, 'End');
  await captureScreen(page, 'call-end-dialog');
  await pressButton(page, 'Stay in call');
  await expect(page.getByText(/left in this session/)).toBeHidden({ timeout: 30_000 });
  await pressButton(page, 'Notes');
  await captureScreen(page, 'call-with-notes');
  await advanceRoomTime(bookingId, 15);
  await expect(page.getByText('Session complete')).toBeVisible();
  await captureScreen(page, 'call-completed');
});

test('call states', async ({ openArtistApp, openClientApp }) => {
  const { page, clientPage, bookingId } = await startCall({ openArtistApp, openClientApp });
  await page.getByRole('button', { name: 'Swap views' }).click();
  await pressButton(page, 'Fit video to screen');
  await captureScreen(page, 'call-swapped');
  await page.getByRole('button', { name: 'Swap views' }).click();
  await pressButton(page, 'Mute');
  await pressButton(clientPage, 'Mute');
  await pressButton(clientPage, 'Turn camera off');
  await captureScreen(page, 'call-client-off');
  await pressButton(clientPage, 'Leave');
  await expect(page.getByText('Priya left the call')).toBeVisible();
  await advanceRoomTime(bookingId, 60);
  await captureScreen(page, 'call-client-left');
  await advanceRoomTime(bookingId, 10);
  await expect(page.getByRole('button', { name: 'Session notes' })).toBeVisible();
  await captureScreen(page, 'call-incomplete');
});

test('call with a long name', async ({ openArtistApp, openClientApp }) => {
  const firstName = 'Maximiliana-Alexandrina Wolfeschlegelste';
  const { artist, client } = await createDueBooking({ startsInMinutes: 4 }, { firstName });
  const page = await openArtistApp(artist);
  await joinAsArtist(page);
  await expect(page.getByText(/^Waiting for/)).toBeVisible();
  await captureScreen(page, 'call-waiting-long-name');
  const clientPage = await openClientApp(client);
  await joinAsClient(clientPage);
  await pressButton(clientPage, 'Mute');
  await expectRemoteFrames(page);
  await captureScreen(page, 'call-long-name');
});

test('call problems', async ({ openArtistApp }) => {
  const { artist, bookingId } = await createDueBooking();
  const deniedPage = await openArtistApp(artist, {
    storage: { [DENIED_PERMISSIONS_KEY]: 'camera,microphone' },
  });
  await failRequests(deniedPage, `/bookings/${bookingId}/room`);
  await openPrejoin(deniedPage);
  await captureScreen(deniedPage, 'call-denied');
  await pressButton(deniedPage, 'Open Settings');
  await pressButton(deniedPage, 'Join call');
  await pressButton(deniedPage, 'Turn camera off');
  await captureScreen(deniedPage, 'call-prejoin-error');
  await deniedPage.context().setOffline(true);
  await captureScreen(deniedPage, 'call-prejoin-offline');

  const page = await openArtistApp(artist, {
    storage: { [FAKE_CALL_KEY]: 'true', [FAKE_REFUSAL_KEY]: 'true' },
  });
  await joinAsArtist(page);
  await expect(page.getByText("We couldn't let you in")).toBeVisible();
  await captureScreen(page, 'call-refused');
  await page.evaluate(key => localStorage.removeItem(key), FAKE_REFUSAL_KEY);
  await pressButton(page, 'Join again');
  await pressButton(page, 'Join call');
  await expectRemoteFrames(page);
  await page.evaluate(name => {
    setInterval(() => new BroadcastChannel(name).postMessage('drop'), 300);
  }, FAKE_DROP_CHANNEL);
  await captureScreen(page, 'call-reconnecting');
  await advanceRoomTime(bookingId, 15);
  await expect(page.getByRole('button', { name: 'Session notes' })).toBeVisible();
  await captureScreen(page, 'call-no-show');
});

test('camera test', async ({ openArtistApp }) => {
  const page = await openArtistApp((await createDueBooking()).artist);
  await openTab(page, 'Profile');
  await pressButton(page, /^Camera test/);
  await captureScreen(page, 'camera-test');
});
