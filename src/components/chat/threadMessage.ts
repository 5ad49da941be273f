import type { ReactNode } from 'react';

import type { TextSpan } from '../../generated';
import type { UnsentMessage } from '../../hooks/queries/outbox';
import { type CalendarDay, formatRelativeDay } from '../../utils/calendarDay';
import { MINUTE_MS } from '../../utils/duration';
import { formatTime, getCalendarDay } from '../../utils/zonedTime';

const MIN_PAUSE_FOR_SEPARATOR_MS = 30 * MINUTE_MS;

/** A message of a chat or of a support ticket, as the thread displays it. */
export interface ThreadMessage {
  id: string;
  body: string;
  sentAt: string;
  isOwn: boolean;
  /** Not empty for a message that the contact check blocked. */
  blockedSpans?: TextSpan[];
  /** Set until the server has stored the message. */
  unsent?: UnsentMessage;
  /** Shown below the bubble. */
  attachment?: ReactNode;
}

export function buildUnsentThreadMessage(unsent: UnsentMessage): ThreadMessage {
  return {
    id: unsent.idempotencyKey,
    body: unsent.body,
    sentAt: new Date(unsent.submittedAt).toISOString(),
    isOwn: true,
    unsent,
  };
}

/** Returns "Today · 2:00 PM" on a new day, "2:00 PM" after a pause, and otherwise undefined. */
export function formatSeparator(
  message: ThreadMessage,
  previousMessage: ThreadMessage | undefined,
  today: CalendarDay,
  timeZone: string,
): string | undefined {
  const day = getCalendarDay(message.sentAt, timeZone);
  const time = formatTime(message.sentAt, timeZone);
  if (!previousMessage || getCalendarDay(previousMessage.sentAt, timeZone) !== day) {
    return `${formatRelativeDay(day, today)} · ${time}`;
  }
  const pauseMs = Date.parse(message.sentAt) - Date.parse(previousMessage.sentAt);
  return pauseMs >= MIN_PAUSE_FOR_SEPARATOR_MS ? time : undefined;
}
