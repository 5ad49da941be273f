export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Formats as "4 min", "14 h 05 min" or "3 days", rounded up to the minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  if (hours >= 48) {
    return `${Math.floor(hours / 24)} days`;
  }
  return hours === 0
    ? `${totalMinutes} min`
    : `${hours} h ${padToTwoDigits(totalMinutes % 60)} min`;
}

/** Formats as "28:14". */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}
