import { addDays, differenceInCalendarDays, format, parseISO, startOfWeek } from 'date-fns';

/** A date without a time zone, as "2027-01-12". */
export type CalendarDay = string;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `pattern` is a date-fns pattern. The default gives "Tue 12 Jan". */
export function formatDay(day: CalendarDay, pattern = 'EEE d MMM'): string {
  return format(parseISO(day), pattern);
}

export function shiftDay(day: CalendarDay, dayCount: number): CalendarDay {
  return format(addDays(parseISO(day), dayCount), 'yyyy-MM-dd');
}

export function getMonday(day: CalendarDay): CalendarDay {
  return format(startOfWeek(parseISO(day), { weekStartsOn: 1 }), 'yyyy-MM-dd');
}

/** Formats as "Today", "Tomorrow" or "Tue 12 Jan", with the year when it is not today's. */
export function formatRelativeDay(day: CalendarDay, today: CalendarDay): string {
  const isSameYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(parseISO(day), parseISO(today))] ??
    formatDay(day, isSameYear ? 'EEE d MMM' : 'EEE d MMM yyyy')
  );
}
