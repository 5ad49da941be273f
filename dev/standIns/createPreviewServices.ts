import type { PlatformServices } from '../../src/types/services/platform';
import { getSystemTimeZone } from '../../src/utils/zonedTime';
import { getPreviewApiUrl } from '../devApi';
import { getStoragePrefix, type PreviewApp } from '../storageKeys';

import { createPreviewCallPlatform } from './call';
import { browserConnectivity } from './connectivity';
import { createPreviewMediaPlatform } from './media';
import { previewPermissions } from './permissions';
import { createPreviewPushPlatform } from './push';
import { createBrowserStorage } from './storage';

export function createPreviewServices(app: PreviewApp): PlatformServices {
  return {
    environment: {
      apiUrl: getPreviewApiUrl(),
      termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
      privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    },
    secureStorage: createBrowserStorage(getStoragePrefix(app, 'secure')),
    plainStorage: createBrowserStorage(getStoragePrefix(app, 'plain')),
    connectivity: browserConnectivity,
    haptics: { trigger: () => undefined },
    permissions: previewPermissions,
    openSocket: url => new WebSocket(url),
    getDeviceTimeZone: getSystemTimeZone,
    call: createPreviewCallPlatform(),
    media: createPreviewMediaPlatform(),
    push: createPreviewPushPlatform(),
  };
}
