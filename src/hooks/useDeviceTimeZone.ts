import { useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

/** The device's time zone, read again each time the app returns to the foreground. */
export function useDeviceTimeZone(): string {
  const { getDeviceTimeZone } = useServices();
  const [timeZone, setTimeZone] = useState(getDeviceTimeZone);
  useForegroundEffect(() => setTimeZone(getDeviceTimeZone()));
  return timeZone;
}
