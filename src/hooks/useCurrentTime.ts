import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '../utils/duration';

import { useServices } from './useServices';

/**
 * Evaluates `select` with the server's time every second, and re-renders the caller only when the
 * result changes.
 */
export function useCurrentTime<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () =>
    select(Math.floor(clock.getTime() / SECOND_MS) * SECOND_MS),
  );
}
