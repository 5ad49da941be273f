import type { AvailabilityRow } from '../../hooks/queries/availability';

import { mergeRanges, subtractRange, type TimeRange } from './timeRange';

/** In display order. `weekday` 0 is Sunday. */
export const WEEKDAYS = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
];

export interface WeeklyBlock extends TimeRange {
  weekday: number;
}

function isWeeklyRow(row: AvailabilityRow, weekday: number): boolean {
  return row.exceptionDate === null && row.weekday === weekday;
}

/** Returns the merged open rows of `weekday`, less its blocked rows. */
export function getDayHours(rows: AvailabilityRow[], weekday: number): TimeRange[] {
  const dayRows = rows.filter(row => isWeeklyRow(row, weekday));
  const openHours = mergeRanges(dayRows.filter(row => !row.isBlocked));
  return dayRows.filter(row => row.isBlocked).reduce(subtractRange, openHours);
}

export function listWeekHours(rows: AvailabilityRow[]): TimeRange[] {
  return WEEKDAYS.flatMap(({ weekday }) => getDayHours(rows, weekday));
}

function setDayHours(
  rows: AvailabilityRow[],
  weekday: number,
  hours: TimeRange[],
): AvailabilityRow[] {
  return [
    ...rows.filter(row => !isWeeklyRow(row, weekday)),
    ...mergeRanges(hours).map(range => ({
      ...range,
      weekday,
      exceptionDate: null,
      isBlocked: false,
    })),
  ];
}

export function addWeeklyHours(
  rows: AvailabilityRow[],
  weekdays: number[],
  range: TimeRange,
): AvailabilityRow[] {
  return weekdays.reduce(
    (result, weekday) => setDayHours(result, weekday, [...getDayHours(rows, weekday), range]),
    rows,
  );
}

export function removeWeeklyBlock(rows: AvailabilityRow[], block: WeeklyBlock): AvailabilityRow[] {
  return setDayHours(rows, block.weekday, subtractRange(getDayHours(rows, block.weekday), block));
}

/** Replaces the hours of each of `targetWeekdays`. */
export function copyDayHours(
  rows: AvailabilityRow[],
  sourceWeekday: number,
  targetWeekdays: number[],
): AvailabilityRow[] {
  const hours = getDayHours(rows, sourceWeekday);
  return targetWeekdays.reduce((result, weekday) => setDayHours(result, weekday, hours), rows);
}
