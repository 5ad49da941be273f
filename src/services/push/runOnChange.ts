import type { ChangedResource } from '../../generated';
import type { Unsubscribe } from '../../types/services/device';
import type { EventStream } from '../realtime/eventStream';

/**
 * Runs `task` now, after each change of `resources` and after each reconnection. Runs never
 * overlap. It uses no timer, because Android suspends timers while the app is in the background.
 */
export function runOnChange(
  events: EventStream,
  resources: ChangedResource[],
  task: (signal: AbortSignal) => Promise<void>,
): Unsubscribe {
  const controller = new AbortController();
  let isRunning = false;
  let isRunRequested = false;

  async function requestRun(): Promise<void> {
    isRunRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRunRequested && !controller.signal.aborted) {
      isRunRequested = false;
      // The server keeps the state, so the next change or reconnection repeats a failed run.
      await task(controller.signal).catch(() => undefined);
    }
    isRunning = false;
  }

  const unsubscribe = events.subscribe(event => {
    if (event.type === 'ready' || resources.includes(event.resource)) {
      void requestRun();
    }
  });
  void requestRun();

  return () => {
    controller.abort();
    unsubscribe();
  };
}
