import { addMonths, format, parseISO } from 'date-fns';

import type { CalendarDay } from './calendarDay';

/** Returns the first day of the month that is `monthCount` months after that of `day`. */
export function getMonthStart(day: CalendarDay, monthCount = 0): CalendarDay {
  return format(addMonths(parseISO(day), monthCount), 'yyyy-MM-01');
}
