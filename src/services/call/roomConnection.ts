import type { ParticipantStatus, RoomSocketCommand, RoomSocketEvent } from '../../generated';
import type {
  AnnotationPoint,
  CallDependencies,
  CallDevices,
  CloseReason,
  ConnectionState,
  RoomToken,
} from '../../types/services/call';
import { SECOND_MS } from '../../utils/duration';
import { createUniqueId } from '../../utils/uniqueId';
import { CLOSE_UNAUTHORIZED, connectSocket } from '../realtime/reconnectingSocket';

import type { CallStore } from './callStore';
import { createNegotiator } from './negotiator';
import { createPeerLink } from './peerLink';

const HEARTBEAT_INTERVAL_MS = 3 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 1.5 * SECOND_MS;
const CLOSE_REPLACED = 4409;
const CLOSE_ROOM_CLOSED = 4410;

export interface RoomOptions {
  token: RoomToken;
  localStream: MediaStream;
  store: CallStore;
  onAnnotation(point: AnnotationPoint): void;
  onClosed(reason: CloseReason): void;
}

export interface RoomConnection {
  sendAnnotation(point: AnnotationPoint): void;
  close(): void;
}

/** Joins a room over WebRTC, and writes its state to `store` until it is closed. */
export function connectRoom(
  devices: CallDevices,
  dependencies: CallDependencies,
  { token, localStream, store, onAnnotation, onClosed }: RoomOptions,
): RoomConnection {
  const instanceId = createUniqueId();
  let isInRoom = false;
  let hasBeenAdmitted = false;
  let sentStatusText = '';

  function createConnection(): RTCPeerConnection {
    return devices.createPeerConnection({
      // Copied, because react-native-webrtc modifies its configuration.
      iceServers: token.iceServers.map(server => ({ ...server })),
      iceTransportPolicy: token.iceTransportPolicy,
      bundlePolicy: 'max-bundle',
      iceCandidatePoolSize: 1,
    });
  }

  const negotiator = createNegotiator({
    isOfferer: dependencies.party === 'artist',
    createLink(id, onStateChange) {
      const connection = preparedConnection ?? createConnection();
      preparedConnection = undefined;
      return createPeerLink(id, connection, localStream, {
        onSignal: signal => socket.send({ type: 'signal', signal }),
        onRemoteStream: remoteStream => store.update({ remoteStream }),
        onQuality: quality => store.update({ quality }),
        onAnnotation,
        onStateChange,
      });
    },
    onMediaChange: publishState,
    onLinkClosed: () => store.update({ remoteStream: null, quality: 'good' }),
  });

  function getStatus(): ParticipantStatus {
    const { isMuted, isCameraOff, isInBackground } = store.getState();
    const isMediaConnected = negotiator.isMediaConnected();
    return { isMuted, isCameraOff: isCameraOff || isInBackground, isMediaConnected };
  }

  function sendChangedStatus(): void {
    const status = getStatus();
    if (isInRoom && JSON.stringify(status) !== sentStatusText) {
      sentStatusText = JSON.stringify(status);
      socket.send({ type: 'status', status });
    }
  }

  function getConnectionState(): ConnectionState {
    if (!isInRoom) {
      return hasBeenAdmitted ? 'reconnecting' : 'connecting';
    }
    if (negotiator.isMediaConnected()) {
      return 'connected';
    }
    if (store.getState().peer?.presence !== 'present') {
      return 'waiting';
    }
    return negotiator.hasMediaStarted() ? 'reconnecting' : 'connecting';
  }

  function publishState(): void {
    store.update({ connectionState: getConnectionState() });
    sendChangedStatus();
  }

  const socket = connectSocket<RoomSocketEvent, RoomSocketCommand>({
    openSocket: () => dependencies.openRoomSocket(token.bookingId),
    heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
    maxReconnectDelayMs: MAX_RECONNECT_DELAY_MS,
    onOpen() {
      const status = getStatus();
      sentStatusText = JSON.stringify(status);
      socket.send({ type: 'join', token: token.token, instanceId, status });
    },
    onMessage(event) {
      if (event.type === 'signal') {
        negotiator.handleSignal(event.signal);
      } else if (event.type === 'room') {
        isInRoom = hasBeenAdmitted = true;
        negotiator.handleRoomEvent(event.peer);
        store.update({ peer: event.peer });
        publishState();
      }
    },
    onDisconnect(closeCode) {
      isInRoom = false;
      if (closeCode === CLOSE_REPLACED) {
        onClosed('replaced');
      } else if (closeCode === CLOSE_ROOM_CLOSED) {
        onClosed('roomClosed');
      } else if (closeCode === CLOSE_UNAUTHORIZED) {
        // A token that was accepted before has expired with its room.
        onClosed(hasBeenAdmitted ? 'roomClosed' : 'refused');
      } else {
        negotiator.handleSocketLoss();
        publishState();
      }
    },
  });
  const unsubscribeFromStore = store.subscribe(sendChangedStatus);
  // Allocates its relay address while the socket connects and the other party is awaited.
  let preparedConnection: RTCPeerConnection | undefined = createConnection();

  return {
    sendAnnotation: negotiator.sendAnnotation,
    close() {
      unsubscribeFromStore();
      socket.send({ type: 'leave' });
      socket.close();
      negotiator.close();
      preparedConnection?.close();
    },
  };
}
