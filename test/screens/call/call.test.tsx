import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { RoomSocketEvent } from '../../../src/generated';
import type { FakePlatform } from '../../fakes/platform';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { buildRoomEvent, callState } from '../../fakes/server/calls';
import { buildError, defineRoute } from '../../fakes/server/routing';
import { server } from '../../fakes/server/server';
import {
  createSignedInPlatform,
  emitServerEvent,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../helpers/renderApp';

const getRoomSocket = (platform: FakePlatform) =>
  platform.sockets.findLast(({ url }) => url.includes('/rooms/'))!;

async function openPrejoin() {
  await openTab('Schedule');
  await pressButton(/^Priya, /);
  await pressButton('Join');
  await screen.findByRole('button', { name: 'Join call' });
}

async function receiveRoomEvent(platform: FakePlatform, event: RoomSocketEvent) {
  await act(async () => getRoomSocket(platform).receiveMessage(event));
}

async function joinRoom() {
  const booking = addBooking({ startsInMinutes: 0 });
  const platform = renderApp();
  await openPrejoin();
  await screen.findByLabelText('Your video');
  await pressButton('Join call');
  await screen.findByText('Connecting…');
  act(() => getRoomSocket(platform).acceptConnection());
  return { booking, platform };
}

async function connectCall() {
  const { booking, platform } = await joinRoom();
  await receiveRoomEvent(platform, buildRoomEvent());
  await act(async () => platform.call.peerConnections[0]!.connectMedia());
  return { booking, platform };
}

afterEach(() => jest.restoreAllMocks());

test('a denied microphone offers Settings and disables Join', async () => {
  addBooking({ startsInMinutes: 0 });
  const platform = createSignedInPlatform();
  platform.permissions.denied.add('microphone');
  renderApp(platform);
  await openPrejoin();

  await pressButton('Open Settings');

  expect(screen.getByText('Allow microphone access')).toBeOnTheScreen();
  expect(platform.permissions.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Join call' })).toBeDisabled();
});

test("a refused room shows the server's reason in the lobby", async () => {
  const booking = addBooking({ startsInMinutes: 0 });
  server.use(
    defineRoute('post', `/bookings/${booking.id}/room`, () =>
      buildError(409, 'room_closed', "This session's room has closed."),
    ),
  );
  renderApp();
  await openPrejoin();
  await screen.findByLabelText('Your video');

  await pressButton('Join call');

  expect(await screen.findByText("This session's room has closed.")).toBeOnTheScreen();
});

test('the mute state survives a restart of the app', async () => {
  const { platform } = await connectCall();
  await pressButton('Mute');

  restartApp(platform);
  await openPrejoin();

  expect(await screen.findByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
});

test("the call shows the client's muted microphone and disabled camera", async () => {
  const { platform } = await connectCall();

  await receiveRoomEvent(platform, buildRoomEvent({ isMuted: true, isCameraOff: true }));

  expect(screen.getByText('Priya is muted')).toBeOnTheScreen();
  expect(screen.getByText("Priya's camera is off")).toBeOnTheScreen();
});

test('the 5 minute warning vibrates once', async () => {
  const { booking, platform } = await connectCall();

  booking.endAt = new Date(Date.now() + 299_000).toISOString();
  await emitServerEvent(platform, { type: 'change', resource: 'booking', id: booking.id });

  expect(await screen.findByText('5 min left in this session')).toBeOnTheScreen();
  const patterns = platform.haptics.trigger.mock.calls.flat();
  expect(patterns.filter(pattern => pattern === 'warning')).toHaveLength(1);
});

test('the hardware back button asks before leaving', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { platform } = await connectCall();

  act(() => void addBackListener.mock.calls.some(([, handleBack]) => handleBack({} as never)));

  expect(await screen.findByText('End this call?')).toBeOnTheScreen();
  expect(platform.call.streams[0]!.isReleased).toBe(false);
});

test('End asks, tells the server and releases the camera', async () => {
  const { booking, platform } = await connectCall();

  await pressButton('End');
  await pressButton('End call');

  await waitFor(() => expect(callState.endedBookingIds).toEqual([booking.id]));
  expect(platform.call.streams[0]!.isReleased).toBe(true);
  expect(getRoomSocket(platform).sentMessages.at(-1)).toEqual({ type: 'leave' });
});

test('an incomplete call releases the camera and offers Report a problem', async () => {
  const { booking, platform } = await connectCall();

  booking.status = 'incomplete';
  await emitServerEvent(platform, { type: 'change', resource: 'booking', id: booking.id });

  expect(await screen.findByRole('button', { name: 'Session notes' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Report a problem' })).toBeOnTheScreen();
  expect(platform.call.streams[0]!.isReleased).toBe(true);
});

test('a refused socket leads back to the lobby', async () => {
  const { platform } = await joinRoom();
  act(() => getRoomSocket(platform).dropConnection(4401));

  await pressButton('Join again');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Join call' })).toBeEnabled());
});
