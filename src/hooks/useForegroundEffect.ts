import { useEffect, useEffectEvent } from 'react';

import { subscribeToForeground } from '../services/foreground';

/** Calls `onForeground` each time the app returns to the foreground. */
export function useForegroundEffect(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => subscribeToForeground(() => handleForeground()), []);
}
