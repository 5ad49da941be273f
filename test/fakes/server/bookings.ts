import type { ArtistBooking, ArtistBookingPage, DayCountList } from '../../../src/generated';
import { getCalendarDay } from '../../../src/utils/zonedTime';

import { database } from './database';
import { buildError, buildPage, defineRoute } from './routing';

const OCCUPYING_STATUSES = ['confirmed', 'in_progress', 'completed'];

export function listBookings(query = new URLSearchParams()) {
  for (const booking of database.bookings) {
    if (booking.status === 'requested' && Date.parse(booking.expiresAt) <= Date.now()) {
      booking.status = 'expired';
    }
  }
  const statuses = query.getAll('status');
  const bookings = database.bookings
    .filter(({ status }) => statuses.length === 0 || statuses.includes(status))
    .filter(({ startAt }) => startAt >= (query.get('from') ?? '') && startAt < (query.get('to') ?? '9999'))
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
  return query.get('sort') === 'start_descending' ? bookings.reverse() : bookings;
}

export function findBooking(bookingId: string | undefined) {
  const booking = listBookings().find(({ id }) => id === bookingId);
  if (!booking) {
    throw buildError(404, 'not_found', "We couldn't find that session.");
  }
  return booking;
}

function findAnswerableRequest(bookingId: string | undefined) {
  if (database.me.status !== 'approved') {
    throw buildError(403, 'not_approved', 'Your application must be approved first.');
  }
  const booking = findBooking(bookingId);
  if (booking.status === 'expired') {
    throw buildError(409, 'request_expired', 'This request has expired.');
  }
  return booking;
}

function hasOverlap(booking: ArtistBooking) {
  return database.bookings.some(
    other => OCCUPYING_STATUSES.includes(other.status) && other.startAt < booking.endAt && booking.startAt < other.endAt,
  );
}

export const bookingHandlers = [
  defineRoute<ArtistBookingPage>('get', '/bookings', ({ query }) => buildPage(listBookings(query))),
  defineRoute<DayCountList>('get', '/bookings/day-counts', ({ query }) => {
    const days = listBookings(query)
      .filter(({ status }) => OCCUPYING_STATUSES.includes(status))
      .map(({ startAt }) => getCalendarDay(startAt, database.me.timeZone));
    return { items: [...new Set(days)].map(day => ({ day, bookingCount: days.filter(other => other === day).length })) };
  }),
  defineRoute<ArtistBooking>('get', '/bookings/:id', ({ params }) => findBooking(params.id)),
  defineRoute<ArtistBooking>('post', '/bookings/:id/accept', ({ params }) => {
    const booking = findAnswerableRequest(params.id);
    if (hasOverlap(booking)) {
      return buildError(409, 'already_booked', 'This time is already booked.');
    }
    return Object.assign(booking, { status: 'confirmed', confirmedAt: new Date().toISOString(), isOwnClient: true });
  }),
  defineRoute<ArtistBooking>('post', '/bookings/:id/decline', ({ params, body }) =>
    Object.assign(findAnswerableRequest(params.id), { status: 'declined', cancelReason: body.reason || null }),
  ),
  defineRoute<ArtistBooking>('post', '/bookings/:id/cancel', ({ params, body }) =>
    Object.assign(findBooking(params.id), { status: 'cancelled_artist', cancelReason: body.reason }),
  ),
];
