import type { Tone } from '../config/colors';
import type { ArtistBooking, BookingStatus } from '../generated';

function describeNoShow({ noShowParty, clientFirstName }: ArtistBooking): string {
  const subjects = {
    client: `${clientFirstName} didn't join`,
    artist: "You didn't join",
    both: 'Neither of you joined',
  };
  return `${subjects[noShowParty ?? 'both']} within 15 minutes of the start.`;
}

function describeReason({ cancelReason }: ArtistBooking): string {
  if (cancelReason === 'suspended') {
    return ' while your account was suspended.';
  }
  return cancelReason ? `: “${cancelReason}”` : '.';
}

/** Explains why a booking ended without a full session. */
export function describeOutcome(
  booking: ArtistBooking,
  status: BookingStatus,
): { message: string; tone: Tone } | undefined {
  switch (status) {
    case 'declined':
      return { message: `Declined by you${describeReason(booking)}`, tone: 'neutral' };
    case 'expired':
      return { message: 'This request expired before it was answered.', tone: 'neutral' };
    case 'cancelled_artist':
      return { message: `Cancelled by you${describeReason(booking)}`, tone: 'error' };
    case 'cancelled_client':
      return {
        message: `Cancelled by ${booking.clientFirstName}${describeReason(booking)}`,
        tone: 'error',
      };
    case 'no_show':
      return { message: describeNoShow(booking), tone: 'error' };
    case 'incomplete':
      return {
        message:
          'You had less than 10 minutes together. If something went wrong, report a problem.',
        tone: 'warning',
      };
    default:
      return undefined;
  }
}
