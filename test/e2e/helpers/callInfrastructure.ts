/* eslint-disable no-empty-pattern -- Playwright requires a fixture's first parameter to be destructured. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { API_URL_KEY } from '../../../dev/storageKeys';

import { PREVIEW_PORT, SERVER_ENVIRONMENT } from './environment';
import { test as base, expect } from './fixtures';

const TURN_SECRET = 'relay-test-secret';
const FIRST_PORT = PREVIEW_PORT + 10;
const RELAY_PORT_COUNT = 18;
// An API port, the relay's listening port and its relay ports.
const PORTS_PER_WORKER = RELAY_PORT_COUNT + 2;

export const isRelayInstalled = !spawnSync('turnserver', ['--version']).error;

export interface TestProcess {
  start(): Promise<void>;
  /** Sends SIGKILL, as a crash would. */
  kill(): Promise<void>;
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(() => true)
    .catch(() => false)
    .finally(() => socket.destroy());
}

function createProcess(port: number, spawnProcess: () => ChildProcess): TestProcess {
  let child: ChildProcess | undefined;
  return {
    async start() {
      child = spawnProcess();
      await expect.poll(() => isListening(port), { timeout: 60_000, intervals: [50] }).toBe(true);
    },
    async kill() {
      if (child?.kill('SIGKILL')) {
        await once(child, 'exit');
      }
    },
  };
}

function spawnRelay(port: number): ChildProcess {
  const options = [
    '-n',
    '--listening-ip=127.0.0.1',
    '--relay-ip=127.0.0.1',
    `--listening-port=${port}`,
    `--min-port=${port + 1}`,
    `--max-port=${port + RELAY_PORT_COUNT}`,
    '--use-auth-secret',
    `--static-auth-secret=${TURN_SECRET}`,
    '--realm=test',
    '--allow-loopback-peers',
    // The restrictions of docs/relay.md.
    '--denied-peer-ip=0.0.0.0-255.255.255.255',
    '--denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
    '--allowed-peer-ip=127.0.0.1',
    '--no-stun',
    '--no-rfc5780',
    '--no-tcp-relay',
    '--no-multicast-peers',
    '--user-quota=40',
    '--max-bps=500000',
    '--relay-threads=1',
    '--no-tls',
    '--no-dtls',
    '--no-cli',
    '--log-file=stdout',
    '--pidfile=',
  ];
  return spawn('turnserver', options, { stdio: 'ignore' });
}

function spawnApi(port: number, turnUrl: string): ChildProcess {
  const options = ['--factory', 'dev.main:create_app', `--port=${port}`, '--log-level=warning'];
  return spawn('.venv/bin/uvicorn', options, {
    cwd: 'server',
    env: { ...process.env, ...SERVER_ENVIRONMENT, TURN_URL: turnUrl, TURN_SECRET },
    stdio: 'inherit',
  });
}

interface SecondApi extends Pick<TestProcess, 'kill'> {
  start(options?: { hasRelay: boolean }): Promise<void>;
  /** Points a page at this process. */
  storage: Record<string, string>;
}

/** Adds a coturn and a second API process. A test starts them, and they end with it. */
export const test = base.extend<{ relay: TestProcess; secondApi: SecondApi }>({
  async relay({}, use, { parallelIndex }) {
    const port = FIRST_PORT + parallelIndex * PORTS_PER_WORKER + 1;
    const relay = createProcess(port, () => spawnRelay(port));
    await use(relay);
    await relay.kill();
  },
  async secondApi({}, use, { parallelIndex }) {
    const port = FIRST_PORT + parallelIndex * PORTS_PER_WORKER;
    let turnUrl = '';
    const api = createProcess(port, () => spawnApi(port, turnUrl));
    await use({
      storage: { [API_URL_KEY]: `http://127.0.0.1:${port}` },
      kill: api.kill,
      start(options) {
        turnUrl = options?.hasRelay ? `turn:127.0.0.1:${port + 1}` : '';
        return api.start();
      },
    });
    await api.kill();
  },
});
