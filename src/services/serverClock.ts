import type { Unsubscribe } from '../types/services/device';
import { SECOND_MS } from '../utils/duration';

// The Date header has a resolution of 1 s and arrives late, so a smaller change is noise.
const OFFSET_TOLERANCE_MS = 3 * SECOND_MS;

export interface ServerClock {
  /** The server's time in epoch milliseconds, even when the device's clock is wrong. */
  getTime(): number;
  synchronize(serverTime: number): void;
  /** Calls `listener` every second, from one timer shared by all listeners. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createServerClock(): ServerClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    getTime: () => Date.now() + offsetMs,
    synchronize(serverTime) {
      const measuredOffsetMs = serverTime - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
      }
    },
    subscribe(listener) {
      if (listeners.size === 0) {
        timer = setInterval(() => listeners.forEach(notify => notify()), SECOND_MS);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(timer);
        }
      };
    },
  };
}
