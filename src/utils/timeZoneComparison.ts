import { DAY_MS } from './duration';
import { formatDateTime } from './zonedTime';

const SAMPLE_DAY_OFFSETS = [0, 91, 182, 273];

/** True for aliases, and for zones whose clocks agree at `now` and in each following season. */
export function haveSameClock(firstZone: string, secondZone: string, now: number): boolean {
  return SAMPLE_DAY_OFFSETS.map(dayCount => now + dayCount * DAY_MS).every(
    instant => formatDateTime(instant, firstZone) === formatDateTime(instant, secondZone),
  );
}
