import type { ArtistBooking } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';
import { getRoomState } from '../../utils/bookingStatus';
import { getCalendarDay } from '../../utils/zonedTime';

interface Agenda {
  nextBooking: ArtistBooking | undefined;
  /** Today's bookings after and before `nextBooking`. */
  laterBookings: ArtistBooking[];
  earlierBookings: ArtistBooking[];
  hasBookingToday: boolean;
}

/** A booking past its end stays next until its room closes, or a later booking's room opens. */
function findNextBooking(bookings: ArtistBooking[], now: number): ArtistBooking | undefined {
  const candidates = bookings.filter(
    booking => booking.status !== 'completed' && getRoomState(booking, now) !== 'closed',
  );
  const dueBooking = candidates.find(
    booking => getRoomState(booking, now) === 'open' && now < Date.parse(booking.endAt),
  );
  return dueBooking ?? candidates[0];
}

/** Splits `bookings`, sorted by start, at the next one. Re-renders when that or the date changes. */
export function useAgenda(bookings: ArtistBooking[]): Agenda {
  const timeZone = useTimeZone();
  const today = useToday();
  const nextId = useCurrentTime(now => findNextBooking(bookings, now)?.id ?? null);
  const nextIndex = nextId ? bookings.findIndex(({ id }) => id === nextId) : bookings.length;
  const isToday = ({ startAt }: ArtistBooking): boolean =>
    getCalendarDay(startAt, timeZone) === today;

  return {
    nextBooking: bookings[nextIndex],
    laterBookings: bookings.slice(nextIndex + 1).filter(isToday),
    earlierBookings: bookings.slice(0, nextIndex).filter(isToday),
    hasBookingToday: bookings.some(isToday),
  };
}
