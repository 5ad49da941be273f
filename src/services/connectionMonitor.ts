import { onlineManager } from '@tanstack/react-query';

import type { Connectivity, Unsubscribe } from '../types/services/device';
import { SECOND_MS } from '../utils/duration';

const PROBE_INTERVAL_MS = 3 * SECOND_MS;

/** Sets `onlineManager` to whether the device is connected and the server answers. */
export interface ConnectionMonitor {
  start(): Unsubscribe;
  /** Probes the server now, and repeatedly for as long as it does not answer. */
  probeServer(): void;
}

export function createConnectionMonitor(
  connectivity: Connectivity,
  requestHealth: () => Promise<unknown>,
): ConnectionMonitor {
  let isDeviceConnected = false;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  async function probeServer(): Promise<void> {
    if (isProbing || !isDeviceConnected) {
      return;
    }
    clearTimeout(probeTimer);
    isProbing = true;
    const isReachable = await requestHealth().then(
      () => true,
      () => false,
    );
    isProbing = false;
    if (isDeviceConnected) {
      onlineManager.setOnline(isReachable);
      probeTimer = isReachable ? undefined : setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  return {
    probeServer,
    start() {
      // Replaces the library's default listener, which knows nothing about the server.
      onlineManager.setEventListener(() => undefined);
      const unsubscribe = connectivity.subscribe(isConnected => {
        isDeviceConnected = isConnected;
        if (isConnected) {
          void probeServer();
        } else {
          onlineManager.setOnline(false);
        }
      });
      return () => {
        isDeviceConnected = false;
        clearTimeout(probeTimer);
        unsubscribe();
      };
    },
  };
}
