import type { Environment } from '../../config/environment';

import type { CallPlatform } from './call';
import type { Connectivity, Haptics, KeyValueStorage, Permissions, SecureStorage } from './device';
import type { MediaPlatform } from './media';
import type { PushPlatform } from './push';

/** Everything that differs between the phone, the browser preview and the tests. */
export interface PlatformServices {
  environment: Environment;
  /** Encrypted: for tokens and private drafts. */
  secureStorage: SecureStorage;
  /** Unencrypted: for nothing private. */
  plainStorage: KeyValueStorage;
  connectivity: Connectivity;
  haptics: Haptics;
  permissions: Permissions;
  openSocket(url: string): WebSocket;
  getDeviceTimeZone(): string;
  call: CallPlatform;
  media: MediaPlatform;
  push: PushPlatform;
}
