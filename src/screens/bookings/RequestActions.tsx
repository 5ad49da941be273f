import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ReasonSheet } from '../../components/overlays/ReasonSheet';
import { Row } from '../../components/Stack';
import type { ArtistBooking } from '../../generated';
import { useAcceptBooking, useEndBooking } from '../../hooks/queries/bookings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const DECLINE_SUGGESTIONS = ["I'm not free then", 'Not my specialty', 'Please pick another time'];

interface RequestActionsProps {
  booking: ArtistBooking;
  isCompact?: boolean;
}

export function RequestActions({ booking, isCompact }: RequestActionsProps): ReactElement {
  const { haptics } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const accept = useAcceptBooking(booking.id);
  const decline = useEndBooking('declineBooking', booking.id);
  const [isDeclining, setIsDeclining] = useState(false);

  async function handleAccept(): Promise<void> {
    haptics.trigger('tap');
    // Success unmounts this component, so `mutate` would not call back. A failure has its toast.
    const confirmedBooking = await accept.mutateAsync().catch(() => null);
    if (confirmedBooking) {
      showToast(`You're booked with ${booking.clientFirstName}.`, 'success');
    }
  }

  async function handleDecline(reason: string): Promise<void> {
    await decline.mutateAsync(reason);
    showToast('Request declined.');
  }

  return (
    <Row>
      <Button
        label="Decline"
        variant="secondary"
        isCompact={isCompact}
        isDisabled={!isOnline || accept.isPending}
        onPress={() => setIsDeclining(true)}
        style={styles.button}
      />
      <Button
        label="Accept"
        isCompact={isCompact}
        isDisabled={!isOnline}
        isLoading={accept.isPending}
        onPress={handleAccept}
        style={styles.button}
      />
      <ReasonSheet
        isVisible={isDeclining}
        title="Decline this request?"
        suggestions={DECLINE_SUGGESTIONS}
        hint={`${booking.clientFirstName} will see this.`}
        submitLabel="Decline request"
        onSubmit={handleDecline}
        onClose={() => setIsDeclining(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
