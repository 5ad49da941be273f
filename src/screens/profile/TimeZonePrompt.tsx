import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useMe } from '../../hooks/queries/me';
import { useUpdatePreferences } from '../../hooks/queries/profile';
import { useDeviceTimeZone } from '../../hooks/useDeviceTimeZone';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { DECLINED_TIME_ZONE_KEY } from '../../services/account/storageKeys';
import { haveSameClock } from '../../utils/timeZoneComparison';
import { formatTimeZone } from '../../utils/zonedTime';

/** Asks before adopting a device time zone that differs from the profile's, once per zone. */
export function TimeZonePrompt(): ReactElement | null {
  const { plainStorage, clock } = useServices();
  const me = useMe();
  const isOnline = useIsOnline();
  const deviceZone = useDeviceTimeZone();
  const updatePreferences = useUpdatePreferences();
  // Undefined until it has been read.
  const [declinedZone, setDeclinedZone] = useState<string | null>();

  useEffect(() => {
    plainStorage.getItem(DECLINED_TIME_ZONE_KEY).then(setDeclinedZone, () => setDeclinedZone(null));
  }, [plainStorage]);

  // Profile setup takes the device's zone by itself.
  const hasProfile = me.displayName !== '';
  const isUnanswered = declinedZone !== undefined && declinedZone !== deviceZone;
  if (!isOnline || !hasProfile || !isUnanswered) {
    return null;
  }
  if (haveSameClock(me.timeZone, deviceZone, clock.getTime())) {
    return null;
  }

  function declineZone(): void {
    setDeclinedZone(deviceZone);
    // If the write fails, the only effect is that the question is repeated after a restart.
    plainStorage.setItem(DECLINED_TIME_ZONE_KEY, deviceZone).catch(() => undefined);
  }

  const deviceZoneName = formatTimeZone(deviceZone);
  const consequence =
    me.role === 'artist'
      ? 'Your weekly hours will follow the new clock. Booked sessions stay at the moment you agreed.'
      : 'Dates and times will follow the new clock.';
  return (
    <ConfirmDialog
      isVisible
      title={`Switch to ${deviceZoneName}?`}
      message={`Your phone is on ${deviceZoneName}. ${consequence}`}
      confirmLabel="Switch"
      cancelLabel={`Keep ${formatTimeZone(me.timeZone)}`}
      isLoading={updatePreferences.isPending}
      onConfirm={() => updatePreferences.mutate({ timeZone: deviceZone })}
      onCancel={declineZone}
    />
  );
}
