import { differenceInCalendarDays, getDay, parseISO } from 'date-fns';

import type { AvailabilityRow } from '../../hooks/queries/availability';
import { type CalendarDay, formatDay, shiftDay } from '../../utils/calendarDay';

import { ALL_DAY, formatRange, isSameRange, type TimeRange } from './timeRange';

/** Both ends are included. */
export interface DayRange {
  firstDay: CalendarDay;
  lastDay: CalendarDay;
}

interface ExceptionHours extends TimeRange {
  isBlocked: boolean;
}

/** The equal exception rows of consecutive dates. */
export type DateException = DayRange & ExceptionHours;

export function isAwayAllDay(hours: ExceptionHours): boolean {
  return hours.isBlocked && isSameRange(hours, ALL_DAY);
}

function hasSameHours(first: ExceptionHours, second: ExceptionHours): boolean {
  return first.isBlocked === second.isBlocked && isSameRange(first, second);
}

function isWithinDays({ exceptionDate }: AvailabilityRow, days: DayRange): boolean {
  return exceptionDate !== null && exceptionDate >= days.firstDay && exceptionDate <= days.lastDay;
}

export function listDays({ firstDay, lastDay }: DayRange): CalendarDay[] {
  const dayCount = differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay)) + 1;
  return Array.from({ length: dayCount }, (_, index) => shiftDay(firstDay, index));
}

/** Lists the exceptions from `today`. `rows` is sorted by date, as the server returns it. */
export function listDateExceptions(rows: AvailabilityRow[], today: CalendarDay): DateException[] {
  const exceptions: DateException[] = [];
  for (const row of rows) {
    const { exceptionDate: day, startMinute, endMinute, isBlocked } = row;
    if (day === null || day < today) {
      continue;
    }
    const previousDay = shiftDay(day, -1);
    const continued = exceptions.find(
      exception => exception.lastDay >= previousDay && hasSameHours(exception, row),
    );
    if (continued) {
      continued.lastDay = day;
    } else {
      exceptions.push({ firstDay: day, lastDay: day, startMinute, endMinute, isBlocked });
    }
  }
  return exceptions;
}

export function removeDateException(
  rows: AvailabilityRow[],
  exception: DateException,
): AvailabilityRow[] {
  return rows.filter(row => !(isWithinDays(row, exception) && hasSameHours(row, exception)));
}

/** A day away replaces that date's other exceptions, and open hours replace a day away. */
export function addDateException(
  rows: AvailabilityRow[],
  exception: DateException,
): AvailabilityRow[] {
  const { startMinute, endMinute, isBlocked } = exception;
  const isReplaced = (row: AvailabilityRow): boolean =>
    isAwayAllDay(exception) || hasSameHours(row, exception) || (!isBlocked && isAwayAllDay(row));
  return [
    ...rows.filter(row => !(isWithinDays(row, exception) && isReplaced(row))),
    ...listDays(exception).map(day => ({
      weekday: getDay(parseISO(day)),
      exceptionDate: day,
      startMinute,
      endMinute,
      isBlocked,
    })),
  ];
}

/** Formats as "Sat 23 Jan" or "Sat 23 Jan – Mon 25 Jan". */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  return [...new Set([firstDay, lastDay])].map(day => formatDay(day)).join(' – ');
}

export function describeExceptionHours(hours: ExceptionHours): string {
  if (isSameRange(hours, ALL_DAY)) {
    return hours.isBlocked ? 'Away all day' : 'Open all day';
  }
  return hours.isBlocked ? `Away ${formatRange(hours)}` : `${formatRange(hours)} only`;
}
