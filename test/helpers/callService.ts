import type { RoomSocketEvent } from '../../src/generated';
import type { CallDependencies, CallService } from '../../src/types/services/call';
import { createFakePlatform } from '../fakes/platform';
import { buildRoomEvent, ROOM_ACCESS } from '../fakes/server/calls';

/** Runs the promise callbacks that are pending under Jest's fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const services: CallService[] = [];
beforeEach(() => void jest.useFakeTimers());
afterEach(() => services.splice(0).forEach(call => call.leave()));

export function createCall(party: CallDependencies['party'] = 'artist') {
  const platform = createFakePlatform();
  const call = platform.call.createService({
    party,
    permissions: platform.permissions,
    requestRoomAccess: async () => ROOM_ACCESS,
    openRoomSocket: platform.openSocket,
  });
  services.push(call);
  const getSocket = () => platform.sockets.at(-1)!;

  return {
    ...platform.call,
    call,
    platform,
    getSocket,
    getPeerConnection: () => platform.call.peerConnections.at(-1)!,
    getSentSignals: () => getSocket().sentMessages.flatMap(message => message.signal ?? []),
    async receiveEvent(event: RoomSocketEvent) {
      getSocket().receiveMessage(event);
      await flushPromises();
    },
  };
}

/** The socket is open and has sent `join`. */
export async function joinCall(party?: CallDependencies['party']) {
  const fixture = createCall(party);
  await fixture.call.startPreview();
  fixture.call.join(await fixture.call.createRoom('booking-1'));
  const socket = fixture.getSocket();
  socket.acceptConnection();
  return fixture;
}

export async function connectCall() {
  const fixture = await joinCall();
  await fixture.receiveEvent(buildRoomEvent());
  fixture.getPeerConnection().connectMedia();
  await flushPromises();
  return fixture;
}
