import { type ReactElement, useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ReasonSheet } from '../../components/overlays/ReasonSheet';
import type { ArtistBooking } from '../../generated';
import { useEndBooking } from '../../hooks/queries/bookings';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';

const CANCEL_SUGGESTIONS = ["I'm unwell", 'Schedule conflict', 'Connection problems'];
const LATE_WARNING =
  'This session starts in less than 12 hours, so cancelling is flagged for the beauty director.';

export function CancelBookingRow({ booking }: { booking: ArtistBooking }): ReactElement {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const cancel = useEndBooking('cancelBooking', booking.id);
  const isLate = useCurrentTime(now => now > Date.parse(booking.lateCancellationAt));
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleCancel(reason: string): Promise<void> {
    await cancel.mutateAsync(reason);
    showToast(`Cancelled. We've told ${booking.clientFirstName}.`);
  }

  return (
    <>
      <ListRow
        icon="calendar-remove-outline"
        title="Cancel session"
        titleColor="error"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ReasonSheet
        isVisible={isConfirming}
        isRequired
        title="Cancel this session?"
        suggestions={CANCEL_SUGGESTIONS}
        hint={`${booking.clientFirstName} will see this.`}
        submitLabel="Confirm cancellation"
        onSubmit={handleCancel}
        onClose={() => setIsConfirming(false)}
      >
        {isLate && <Notice tone="warning" message={LATE_WARNING} />}
      </ReasonSheet>
    </>
  );
}
