import AsyncStorage from '@react-native-async-storage/async-storage';

import { readEnvironment } from '../../config/environment';
import type { PlatformServices } from '../../types/services/platform';
import { getSystemTimeZone } from '../../utils/zonedTime';

import { createNativeCallPlatform } from './call';
import { createNativeConnectivity } from './connectivity';
import { nativeHaptics } from './haptics';
import { createNativeMediaPlatform } from './media';
import { nativePermissions } from './permissions';
import { createNativePushPlatform } from './push';
import { nativeSecureStorage } from './secureStorage';

/** Called once, before the root component is registered: adapters install background handlers. */
export function createNativeServices(): PlatformServices {
  const environment = readEnvironment();
  return {
    environment,
    secureStorage: nativeSecureStorage,
    plainStorage: AsyncStorage,
    connectivity: createNativeConnectivity(environment.apiUrl),
    haptics: nativeHaptics,
    permissions: nativePermissions,
    openSocket: url => new WebSocket(url),
    getDeviceTimeZone: getSystemTimeZone,
    call: createNativeCallPlatform(),
    media: createNativeMediaPlatform(),
    push: createNativePushPlatform(),
  };
}
