import type { CalendarDay } from '../utils/calendarDay';
import { getCalendarDay } from '../utils/zonedTime';

import { useTimeZone } from './queries/me';
import { useCurrentTime } from './useCurrentTime';

/** Today's date in the artist's time zone. */
export function useToday(): CalendarDay {
  const timeZone = useTimeZone();
  return useCurrentTime(now => getCalendarDay(now, timeZone));
}
