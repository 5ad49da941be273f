import type { Tone } from '../config/colors';
import type { ArtistBooking, BookingStatus } from '../generated';

type BookingTimes = Pick<ArtistBooking, 'status' | 'expiresAt' | 'roomOpensAt' | 'roomClosesAt'>;

const ROOM_STATUSES: BookingStatus[] = ['confirmed', 'in_progress', 'completed'];

export const STATUS_APPEARANCE: Record<BookingStatus, { label: string; tone: Tone }> = {
  requested: { label: 'Requested', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled_artist: { label: 'Cancelled', tone: 'error' },
  cancelled_client: { label: 'Cancelled', tone: 'error' },
  in_progress: { label: 'In progress', tone: 'accent' },
  completed: { label: 'Completed', tone: 'neutral' },
  incomplete: { label: 'Incomplete', tone: 'warning' },
  no_show: { label: 'No-show', tone: 'error' },
};

/** A cached request turns expired at `expiresAt`, without waiting for a refetch. */
export function getDisplayStatus(booking: BookingTimes, now: number): BookingStatus {
  const isExpired = booking.status === 'requested' && now >= Date.parse(booking.expiresAt);
  return isExpired ? 'expired' : booking.status;
}

export type RoomState = 'upcoming' | 'open' | 'closed';

export function getRoomState(booking: BookingTimes, now: number): RoomState {
  if (!ROOM_STATUSES.includes(booking.status) || now >= Date.parse(booking.roomClosesAt)) {
    return 'closed';
  }
  return now >= Date.parse(booking.roomOpensAt) ? 'open' : 'upcoming';
}
