import type { ChangeEvent, EventSocketCommand, ReadyEvent, ServerEvent } from '../../generated';
import type { Unsubscribe } from '../../types/services/device';
import { SECOND_MS } from '../../utils/duration';
import { createEmitter } from '../../utils/emitter';
import type { TokenManager } from '../account/tokenManager';

import { CLOSE_UNAUTHORIZED, connectSocket } from './reconnectingSocket';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

export interface EventStream {
  /** Keeps the signed-in user's socket connected until the returned function is called. */
  start(): Unsubscribe;
  /** A `ready` event follows each connection, and means that changes may have been missed. */
  subscribe(listener: (event: ReadyEvent | ChangeEvent) => void): Unsubscribe;
}

export function createEventStream(
  openSocket: () => WebSocket,
  tokens: TokenManager,
  onConnectionLost: () => void,
): EventStream {
  const events = createEmitter<ReadyEvent | ChangeEvent>();

  return {
    subscribe: events.subscribe,
    start() {
      let accessToken = '';
      const socket = connectSocket<ServerEvent, EventSocketCommand>({
        openSocket,
        heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
        onOpen() {
          accessToken = tokens.getAccessToken();
          socket.send({ type: 'authenticate', accessToken });
        },
        onMessage(event) {
          if (event.type !== 'pong') {
            events.emit(event);
          }
        },
        onDisconnect(closeCode) {
          if (closeCode === CLOSE_UNAUTHORIZED) {
            // After a failed refresh, the next connection is refused and tries again.
            tokens.refreshAccessToken(accessToken).catch(() => undefined);
          } else {
            onConnectionLost();
          }
        },
      });
      return socket.close;
    },
  };
}
