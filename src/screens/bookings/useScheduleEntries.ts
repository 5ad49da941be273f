import type { ArtistBooking, BookingStatus } from '../../generated';
import { useBookings } from '../../hooks/queries/bookings';
import { useTimeZone } from '../../hooks/queries/me';
import type { PagedQuery } from '../../hooks/queries/paging';
import { useToday } from '../../hooks/useToday';
import { type CalendarDay, shiftDay } from '../../utils/calendarDay';
import { getCalendarDay, getDayStart } from '../../utils/zonedTime';

export type SchedulePeriod = 'upcoming' | 'past';

export interface ScheduleEntry {
  id: string;
  booking: ArtistBooking;
  day: CalendarDay;
  isFirstOfDay: boolean;
}

const UPCOMING_STATUSES: BookingStatus[] = [
  'confirmed',
  'in_progress',
  'completed',
  'incomplete',
  'no_show',
];
const PAST_STATUSES: BookingStatus[] = [
  'completed',
  'incomplete',
  'no_show',
  'cancelled_artist',
  'cancelled_client',
];

/** Lists forward from the start of `selectedDay` or back from its end; null means today. */
export function useScheduleEntries(
  period: SchedulePeriod,
  selectedDay: CalendarDay | null,
): { query: PagedQuery<ArtistBooking>; entries: ScheduleEntry[] | undefined } {
  const timeZone = useTimeZone();
  const today = useToday();
  const day = selectedDay ?? today;
  const query = useBookings(
    period === 'upcoming'
      ? { status: UPCOMING_STATUSES, from: getDayStart(day, timeZone) }
      : {
          status: PAST_STATUSES,
          to: getDayStart(shiftDay(day, 1), timeZone),
          sort: 'start_descending',
        },
  );

  const days = query.data?.map(booking => getCalendarDay(booking.startAt, timeZone)) ?? [];
  const entries = query.data?.map((booking, index) => ({
    id: booking.id,
    booking,
    day: days[index] ?? day,
    isFirstOfDay: days[index] !== days[index - 1],
  }));
  return { query, entries };
}
