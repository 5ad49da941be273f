import type { ArtistBooking, BookingStatus, CurrencyTotal, Earnings, EarningsMonth, Home } from '../../../src/generated';
import { getMonthStart } from '../../../src/utils/calendarMonth';
import { getCalendarDay, getDayStart } from '../../../src/utils/zonedTime';

import { availabilityState } from './availability';
import { listBookings } from './bookings';
import { database, defineState } from './database';
import { defineRoute } from './routing';

export const homeState = defineState(() => ({ unreadNotificationCount: 0 }));

function listByStatus(...statuses: BookingStatus[]) {
  return listBookings().filter(({ status }) => statuses.includes(status));
}

function sumByCurrency(bookings: ArtistBooking[]): CurrencyTotal[] {
  return [...new Set(bookings.map(({ currency }) => currency))].sort().map(currency => {
    const prices = bookings.filter(booking => booking.currency === currency).map(({ priceCents }) => priceCents);
    return { currency, totalCents: prices.reduce((sum, price) => sum + price), bookingCount: prices.length };
  });
}

function listMonths(lastMonth = getCalendarDay(Date.now(), database.me.timeZone)): EarningsMonth[] {
  return [-5, -4, -3, -2, -1, 0].map(offset => {
    const firstDay = getMonthStart(lastMonth, offset);
    const startAt = getDayStart(firstDay, database.me.timeZone);
    const endAt = getDayStart(getMonthStart(firstDay, 1), database.me.timeZone);
    const bookings = listBookings(new URLSearchParams({ status: 'completed', from: startAt, to: endAt }));
    return { firstDay, startAt, endAt, totals: sumByCurrency(bookings) };
  });
}

export const homeHandlers = [
  defineRoute<Home>('get', '/home', () => ({
    bookings: listByStatus('confirmed', 'in_progress', 'completed', 'incomplete', 'no_show'),
    pendingRequests: listByStatus('requested').sort((first, second) => first.expiresAt.localeCompare(second.expiresAt)),
    unreadThreads: listBookings()
      .filter(({ unreadCount }) => unreadCount > 0)
      .map(booking => ({ ...booking, bookingId: booking.id })),
    unreadNotificationCount: homeState.unreadNotificationCount,
    hasOpenHours: availabilityState.rows.some(row => !row.isBlocked),
    hasCompletedBooking: listByStatus('completed').length > 0,
    earningsMonths: listMonths(),
  })),
  defineRoute<Earnings>('get', '/earnings', ({ query }) => {
    const months = listMonths(query.get('lastMonth') ?? undefined);
    return {
      months,
      hasEarlierMonths: listByStatus('completed').some(({ startAt }) => months.every(month => startAt < month.startAt)),
      bookedAhead: sumByCurrency(listByStatus('confirmed', 'in_progress')),
    };
  }),
];
