import type { ArtistBooking, BookingClash } from '../../generated';
import { formatCount } from '../../utils/text';

export function describeClientHistory({ clientSessionCount, clientLabel }: ArtistBooking): string {
  const history =
    clientSessionCount === 0
      ? 'New client'
      : `${formatCount(clientSessionCount, 'session')} with you`;
  return clientLabel ? `${clientLabel} · ${history}` : history;
}

export function describeClash({ clientFirstName, isConfirmed }: BookingClash): string {
  return isConfirmed
    ? `Overlaps your session with ${clientFirstName}`
    : `Same time as ${clientFirstName}'s request`;
}
