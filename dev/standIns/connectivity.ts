import type { Connectivity } from '../../src/types/services/device';

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const notify = (): void => listener(navigator.onLine);
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    notify();
    return () => controller.abort();
  },
};
