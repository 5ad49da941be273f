import type { PermissionName } from '../../src/types/services/device';
import type { PlatformServices } from '../../src/types/services/platform';
import { createEmitter } from '../../src/utils/emitter';

import { createFakeCallPlatform } from './call';
import { createFakeMediaPlatform } from './media';
import { createFakePushPlatform } from './push';
import { API_URL } from './server/routing';
import { FakeSocket } from './socket';

export function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
    clear: async () => entries.clear(),
  };
}

function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      changes.emit(value);
    },
  };
}

function createFakePermissions() {
  const denied = new Set<PermissionName>();
  const isGranted = async (name: PermissionName) => !denied.has(name);
  return { denied, check: isGranted, request: isGranted, openSettings: jest.fn(async () => {}) };
}

export function createFakePlatform() {
  const sockets: FakeSocket[] = [];
  const services = {
    environment: { apiUrl: API_URL },
    secureStorage: createMemoryStorage(),
    plainStorage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    haptics: { trigger: jest.fn() },
    permissions: createFakePermissions(),
    openSocket(url: string) {
      sockets.push(new FakeSocket(url));
      return sockets.at(-1) as unknown as WebSocket;
    },
    getDeviceTimeZone: jest.fn(() => 'America/New_York'),
    call: createFakeCallPlatform(),
    media: createFakeMediaPlatform(),
    push: createFakePushPlatform(),
  } satisfies PlatformServices;
  return { ...services, sockets };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
