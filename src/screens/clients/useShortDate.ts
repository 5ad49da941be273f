import { useTimeZone } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../utils/calendarDay';
import { getCalendarDay } from '../../utils/zonedTime';

/** Returns a formatter for "12 Jan", which adds the year when it is not the current one. */
export function useShortDate(): (instant: string) => string {
  const timeZone = useTimeZone();
  const currentYear = useToday().slice(0, 4);
  return instant => {
    const day = getCalendarDay(instant, timeZone);
    return formatDay(day, day.startsWith(currentYear) ? 'd MMM' : 'd MMM yyyy');
  };
}
