import { connectSocket } from '../../src/services/realtime/reconnectingSocket';
import { FakeSocket } from '../fakes/socket';

const HEARTBEAT_INTERVAL_MS = 5000;

function openConnection() {
  const sockets: FakeSocket[] = [];
  const connection = connectSocket({
    openSocket() {
      sockets.push(new FakeSocket('ws://test'));
      return sockets.at(-1) as unknown as WebSocket;
    },
    heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onDisconnect: jest.fn(),
  });
  const firstSocket = sockets[0] as FakeSocket;
  firstSocket.acceptConnection();
  return { sockets, firstSocket, connection };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a dropped socket is replaced', () => {
  const { sockets, firstSocket } = openConnection();

  firstSocket.dropConnection();
  jest.advanceTimersByTime(250);

  expect(sockets).toHaveLength(2);
});

test('a socket that does not answer a ping is replaced', () => {
  const { sockets } = openConnection();

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + 250);

  expect(sockets).toHaveLength(2);
});

test('a socket that answers a ping is kept', () => {
  const { sockets, firstSocket } = openConnection();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  firstSocket.receiveMessage({ type: 'pong' });
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + 250);

  expect(sockets).toHaveLength(1);
});

test('close cancels a pending reconnection', () => {
  const { sockets, firstSocket, connection } = openConnection();
  firstSocket.dropConnection();

  connection.close();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
