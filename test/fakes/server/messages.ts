import { randomUUID } from 'node:crypto';

import type { ArtistBooking, ChatMessage, ChatMessagePage } from '../../../src/generated';
import { DAY_MS } from '../../../src/utils/duration';

import { findBooking } from './bookings';
import { defineState } from './database';
import { buildError, defineRoute } from './routing';

const READ_ONLY_STATUSES = ['declined', 'expired', 'cancelled_artist', 'cancelled_client'];
const DIGIT_RUN = /\d(?:[ -]*\d){6,}/g;

/** `messages` is newest first. */
export const chatState = defineState(() => ({ messages: [] as ChatMessage[] }));

/** Stores a message, by default an unread one from the client. */
export function addMessage(booking: ArtistBooking, body: string, fields: Partial<ChatMessage> = {}) {
  const countCodePoints = (endIndex: number) => [...body.slice(0, endIndex)].length;
  const blockedSpans = [...body.matchAll(DIGIT_RUN)].map(match => ({
    start: countCodePoints(match.index),
    end: countCodePoints(match.index + match[0].length),
  }));
  const message: ChatMessage = {
    id: randomUUID(),
    bookingId: booking.id,
    senderId: booking.clientId,
    body,
    blocked: blockedSpans.length > 0,
    blockedSpans,
    idempotencyKey: null,
    sentAt: new Date().toISOString(),
    ...fields,
  };
  chatState.messages.unshift(message);
  booking.unreadCount += message.senderId === booking.clientId ? 1 : 0;
  return message;
}

function getWritableUntil({ status, endAt }: ArtistBooking) {
  const deadline = Date.parse(endAt) + 7 * DAY_MS;
  return READ_ONLY_STATUSES.includes(status) || deadline <= Date.now() ? null : new Date(deadline).toISOString();
}

export const messageHandlers = [
  defineRoute<ChatMessagePage>('get', '/bookings/:id/messages', ({ params, query }) => {
    const messages = chatState.messages.filter(({ bookingId }) => bookingId === params.id);
    const startIndex = messages.findIndex(({ id }) => id === query.get('cursor')) + 1;
    const endIndex = startIndex + Number(query.get('limit'));
    return {
      items: messages.slice(startIndex, endIndex),
      nextCursor: endIndex < messages.length ? messages[endIndex - 1]!.id : null,
      writableUntil: getWritableUntil(findBooking(params.id)),
    };
  }),
  defineRoute<ChatMessage>('post', '/bookings/:id/messages', ({ params, body, headers }) => {
    const booking = findBooking(params.id);
    if (!getWritableUntil(booking)) {
      return buildError(409, 'chat_read_only', 'This chat is read-only.');
    }
    const idempotencyKey = headers.get('Idempotency-Key');
    return (
      chatState.messages.find(message => message.idempotencyKey === idempotencyKey) ??
      addMessage(booking, body.body, { senderId: booking.artistId, idempotencyKey })
    );
  }),
  defineRoute<void>('post', '/bookings/:id/messages/read', ({ params }) => {
    findBooking(params.id).unreadCount = 0;
  }),
];
