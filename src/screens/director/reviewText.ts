import type { ArtistApplication, ArtistReview } from '../../generated';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/duration';
import { formatCount } from '../../utils/text';

/** The server's limit on the reason for a rejection or a suspension. */
export const REASON_CHARACTER_LIMIT = 500;

/** Formats as "waiting 2 days", rounded down to the largest unit. */
export function formatWaitingTime(submittedAt: string, now: number): string {
  const elapsedMs = now - Date.parse(submittedAt);
  if (elapsedMs >= DAY_MS) {
    return `waiting ${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')}`;
  }
  if (elapsedMs >= HOUR_MS) {
    return `waiting ${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')}`;
  }
  return elapsedMs >= MINUTE_MS ? `waiting ${Math.floor(elapsedMs / MINUTE_MS)} min` : 'just now';
}

export function findOpenApplication(review: ArtistReview): ArtistApplication | undefined {
  return review.applications.find(({ status }) => status === 'submitted' || status === 'in_review');
}
