import { onlineManager } from '@tanstack/react-query';

import { SECOND_MS } from '../../utils/duration';
import { subscribeToForeground } from '../foreground';

export const CLOSE_UNAUTHORIZED = 4401;

const SOCKET_OPEN = 1;
const CLOSE_ABNORMAL = 1006;
const MIN_RECONNECT_DELAY_MS = 250;

export interface ReconnectingSocketOptions<Incoming> {
  openSocket(): WebSocket;
  /** A connection that receives nothing for a whole interval after a ping is replaced. */
  heartbeatIntervalMs: number;
  maxReconnectDelayMs?: number;
  onOpen(): void;
  onMessage(message: Incoming): void;
  /** Another attempt follows unless the callback calls `close`. */
  onDisconnect(closeCode: number): void;
}

export interface ReconnectingSocket<Outgoing> {
  /** Drops `message` when the socket is not open. */
  send(message: Outgoing): void;
  close(): void;
}

export function buildSocketUrl(apiUrl: string, path: string): string {
  return apiUrl.replace(/^http/, 'ws') + path;
}

/** A JSON WebSocket that pings with `{"type": "ping"}` and reconnects with backoff. */
export function connectSocket<Incoming, Outgoing>(
  options: ReconnectingSocketOptions<Incoming>,
): ReconnectingSocket<Outgoing> {
  const { heartbeatIntervalMs, maxReconnectDelayMs = 10 * SECOND_MS } = options;
  let socket: WebSocket | null = null;
  let isClosed = false;
  let isAwaitingMessage = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  function send(message: unknown): void {
    if (socket?.readyState === SOCKET_OPEN) {
      socket.send(JSON.stringify(message));
    }
  }

  function releaseSocket(): void {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function handleDisconnect(closeCode: number): void {
    releaseSocket();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, maxReconnectDelayMs);
    failureCount += 1;
    // Jitter spreads the reconnections after a server restart.
    reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
    options.onDisconnect(closeCode);
  }

  function checkHeartbeat(): void {
    if (isAwaitingMessage) {
      handleDisconnect(CLOSE_ABNORMAL);
    } else {
      isAwaitingMessage = true;
      send({ type: 'ping' });
    }
  }

  function connect(): void {
    if (socket || isClosed) {
      return;
    }
    clearTimeout(reconnectTimer);
    isAwaitingMessage = false;
    heartbeatTimer = setInterval(checkHeartbeat, heartbeatIntervalMs);
    socket = options.openSocket();
    socket.onopen = options.onOpen;
    socket.onclose = event => handleDisconnect(event.code);
    socket.onmessage = event => {
      isAwaitingMessage = false;
      failureCount = 0;
      options.onMessage(JSON.parse(event.data));
    };
  }

  const unsubscribeFromOnline = onlineManager.subscribe(isOnline => isOnline && connect());
  const unsubscribeFromForeground = subscribeToForeground(connect);
  connect();

  return {
    send,
    close() {
      isClosed = true;
      unsubscribeFromOnline();
      unsubscribeFromForeground();
      releaseSocket();
    },
  };
}
