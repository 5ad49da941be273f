// Formats with Intl, because date-fns-tz is an hour off when the wall time does not exist in
// the device's own zone.
import { fromZonedTime } from 'date-fns-tz';

import { type CalendarDay, formatDay } from './calendarDay';

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

const FORMATS = {
  // An undefined locale follows the device's 12- or 24-hour setting.
  time: [undefined, { hour: 'numeric', minute: '2-digit' }],
  date: ['en-US', { year: 'numeric', month: '2-digit', day: '2-digit' }],
} as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** iOS rejects some valid zone names, such as aliases. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format(0);
    return true;
  } catch {
    return false;
  }
}

/** An artist's zone comes from her device, so the device's zone replaces a rejected name. */
function resolveTimeZone(timeZone: string): string {
  return isSupportedTimeZone(timeZone) ? timeZone : getSystemTimeZone();
}

function formatInstant(instant: Instant, timeZone: string, format: keyof typeof FORMATS): string {
  const key = `${format} ${timeZone}`;
  const [locale, options] = FORMATS[format];
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(locale, { ...options, timeZone: resolveTimeZone(timeZone) });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant)).replace(/\s/g, ' ');
}

export function getSystemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getCalendarDay(instant: Instant, timeZone: string): CalendarDay {
  const [month, day, year] = formatInstant(instant, timeZone, 'date').split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the ISO instant at which `day` starts in `timeZone`. */
export function getDayStart(day: CalendarDay, timeZone: string): string {
  return fromZonedTime(`${day}T00:00:00`, resolveTimeZone(timeZone)).toISOString();
}

/** Formats as "2:00 PM" or "14:00". */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'time');
}

/** Formats as "2:00 – 2:45 PM", "11:30 AM – 12:15 PM" or "14:00 – 14:45". */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const startText = formatTime(start, timeZone);
  const endText = formatTime(end, timeZone);
  const [dayPeriod = ''] = endText.match(/ \D+$/) ?? [];
  return `${startText.replace(dayPeriod, '')} – ${endText}`;
}

/** `pattern` is a date-fns pattern without time fields. The default gives "Tue 12 Jan". */
export function formatDate(instant: Instant, timeZone: string, pattern?: string): string {
  return formatDay(getCalendarDay(instant, timeZone), pattern);
}

/** Formats as "Tue 12 Jan, 2:00 PM". */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** Formats "America/New_York" as "New York time". */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return city === 'UTC' ? city : `${city.replaceAll('_', ' ')} time`;
}
