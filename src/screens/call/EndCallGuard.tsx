import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { ArtistBooking } from '../../generated';
import { useEndCall } from '../../hooks/queries/calls';
import { useTimeZone } from '../../hooks/queries/me';
import { formatTime } from '../../utils/zonedTime';

/** Asks before End or the back button removes the screen, which leaves the call. */
export function EndCallGuard({ booking }: { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation();
  const closingTime = formatTime(booking.roomClosesAt, useTimeZone());
  const endCall = useEndCall(booking.id);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  function confirmEnd(): void {
    if (blockedAction) {
      setBlockedAction(null);
      endCall.mutate();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="End this call?"
      message={`You can rejoin until the room closes at ${closingTime}.`}
      confirmLabel="End call"
      cancelLabel="Stay in call"
      isDestructive
      onConfirm={confirmEnd}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
