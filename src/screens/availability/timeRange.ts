import { MINUTE_MS } from '../../utils/duration';
import { formatTime, formatTimeRange } from '../../utils/zonedTime';

export const MINUTES_PER_DAY = 1440;

/** A half-open range of wall-clock minutes within one day. */
export interface TimeRange {
  startMinute: number;
  endMinute: number;
}

export const ALL_DAY: TimeRange = { startMinute: 0, endMinute: MINUTES_PER_DAY };
export const DEFAULT_HOURS: TimeRange = { startMinute: 9 * 60, endMinute: 17 * 60 };

export function isValidRange(range: TimeRange): boolean {
  return range.startMinute < range.endMinute;
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.startMinute === second.startMinute && first.endMinute === second.endMinute;
}

/** Joins overlapping and adjacent ranges, and sorts the result. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  const sorted = [...ranges].sort((first, second) => first.startMinute - second.startMinute);
  for (const { startMinute, endMinute } of sorted) {
    const previous = merged.at(-1);
    if (previous && startMinute <= previous.endMinute) {
      previous.endMinute = Math.max(previous.endMinute, endMinute);
    } else {
      merged.push({ startMinute, endMinute });
    }
  }
  return merged;
}

export function subtractRange(ranges: TimeRange[], removed: TimeRange): TimeRange[] {
  return ranges
    .flatMap(({ startMinute, endMinute }) => [
      { startMinute, endMinute: Math.min(endMinute, removed.startMinute) },
      { startMinute: Math.max(startMinute, removed.endMinute), endMinute },
    ])
    .filter(isValidRange);
}

/** Formats as "2:30 PM" or "14:30". */
export function formatMinute(minute: number): string {
  return formatTime(minute * MINUTE_MS, 'UTC');
}

/** Formats as "2 PM" or "14:00". */
export function formatHour(hour: number): string {
  return formatMinute(hour * 60).replace(':00 ', ' ');
}

/** Formats as "2", "2:30" or "14", for the narrow blocks of the grid. */
export function formatShortMinute(minute: number): string {
  return formatMinute(minute)
    .replace(/[^\d:]/g, '')
    .replace(/:00$/, '');
}

/** Formats as "10:00 AM – 2:00 PM", "9:00 AM – midnight" or "All day". */
export function formatRange(range: TimeRange): string {
  if (range.endMinute < MINUTES_PER_DAY) {
    return formatTimeRange(range.startMinute * MINUTE_MS, range.endMinute * MINUTE_MS, 'UTC');
  }
  return range.startMinute === 0 ? 'All day' : `${formatMinute(range.startMinute)} – midnight`;
}
