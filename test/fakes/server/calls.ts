import type { RoomAccess, RoomEvent, RoomPeer } from '../../../src/generated';
import { getRoomState } from '../../../src/utils/bookingStatus';

import { findBooking } from './bookings';
import { defineState } from './database';
import { buildError, defineRoute } from './routing';

export const callState = defineState(() => ({ endedBookingIds: [] as string[] }));

export const ROOM_ACCESS: RoomAccess = {
  token: 'room-token',
  iceServers: [{ urls: ['turn:relay.example'], username: 'user', credential: 'secret' }],
  iceTransportPolicy: 'relay',
};

export function buildRoomEvent(fields: Partial<RoomPeer> = {}): RoomEvent {
  const peer: RoomPeer = {
    presence: 'present',
    connectionId: 'connection-1',
    instanceId: 'instance-1',
    isMuted: false,
    isCameraOff: false,
  };
  return { type: 'room', peer: { ...peer, ...fields } };
}

export const callHandlers = [
  defineRoute<RoomAccess>('post', '/bookings/:id/room', ({ params }) =>
    getRoomState(findBooking(params.id), Date.now()) === 'open'
      ? ROOM_ACCESS
      : buildError(409, 'room_closed', "This session's room has closed."),
  ),
  defineRoute('post', '/bookings/:id/end-call', ({ params }) => {
    callState.endedBookingIds.push(findBooking(params.id).id);
  }),
];
