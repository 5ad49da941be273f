import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import type { ArtistBooking } from '../../generated';
import type { ScreenProps } from '../../types/routes';
import type { CloseReason } from '../../types/services/call';
import { describeOutcome } from '../../utils/bookingOutcome';
import { STATUS_APPEARANCE } from '../../utils/bookingStatus';

type Ending = ComponentProps<typeof EmptyState>;

const REJOINABLE_ENDINGS: Partial<Record<CloseReason, Ending>> = {
  refused: {
    icon: 'lock-outline',
    tone: 'error',
    title: "We couldn't let you in",
    message: "The room didn't accept your request to join.",
  },
  replaced: {
    icon: 'cellphone-link',
    tone: 'neutral',
    title: 'You joined on another device',
    message: 'The call continues there.',
  },
};

function describeClosedRoom(booking: ArtistBooking): Ending {
  const outcome = describeOutcome(booking, booking.status);
  if (outcome) {
    return {
      icon: 'video-off-outline',
      title: STATUS_APPEARANCE[booking.status].label,
      ...outcome,
    };
  }
  const isCompleted = booking.status === 'completed';
  return {
    icon: isCompleted ? 'check' : 'clock-outline',
    tone: isCompleted ? 'success' : 'neutral',
    title: isCompleted ? 'Session complete' : 'Call ended',
    message: "The room has closed. Add your notes while they're fresh.",
  };
}

interface CallEndedProps {
  booking: ArtistBooking;
  reason: CloseReason;
  onRejoin(): void;
}

export function CallEnded({ booking, reason, onRejoin }: CallEndedProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'Call'>['navigation']>();
  const parameters = { bookingId: booking.id };
  const rejoinableEnding = REJOINABLE_ENDINGS[reason];

  const footer = (
    <>
      {rejoinableEnding ? (
        <Button label="Join again" icon="video" onPress={onRejoin} />
      ) : (
        <Button
          label="Session notes"
          onPress={() => navigation.replace('PostSession', parameters)}
        />
      )}
      <Button
        label="Report a problem"
        variant="secondary"
        onPress={() => navigation.navigate('NewTicket', parameters)}
      />
    </>
  );
  return (
    <Screen hasGlow header={<NavigationHeader title={booking.clientFirstName} />}>
      <ScrollContent footer={footer}>
        <EmptyState {...(rejoinableEnding ?? describeClosedRoom(booking))} />
      </ScrollContent>
    </Screen>
  );
}
