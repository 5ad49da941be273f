import type {
  BeautyProfile,
  ClientDetail,
  ClientHistoryPage,
  ClientPage,
} from '../../../src/generated';

import { listBookings } from './bookings';
import { defineState } from './database';
import { getNote } from './notes';
import { buildError, buildPage, defineRoute } from './routing';

export const clientState = defineState(() => ({
  profiles: new Map<string, BeautyProfile>(),
  blockedIds: new Set<string>(),
}));

/** Returns the stored profile of the client, which a test may change. */
export function getBeautyProfile(clientId: string) {
  const profile = clientState.profiles.get(clientId) ?? {
    label: '',
    skinTone: null,
    undertone: null,
    skinType: null,
    sensitivities: '',
    shadeMatches: '',
    generalNotes: '',
  };
  clientState.profiles.set(clientId, profile);
  return profile;
}

const listClientBookings = (id: string) => listBookings().filter(({ clientId }) => clientId === id);

function buildClient(id: string): ClientDetail {
  const bookings = listClientBookings(id);
  const [firstBooking] = bookings;
  if (!firstBooking) {
    throw buildError(404, 'not_found', "We couldn't find that client.");
  }
  const completedBookings = bookings.filter(({ status }) => status === 'completed');
  const totalCents = completedBookings.reduce((sum, { priceCents }) => sum + priceCents, 0);
  const nextSession = bookings.find(({ status }) => status === 'confirmed') ?? null;
  return {
    id,
    firstName: firstBooking.clientFirstName,
    label: getBeautyProfile(id).label,
    isBlocked: clientState.blockedIds.has(id),
    sessionCount: completedBookings.length,
    lastSessionAt: completedBookings.at(-1)?.startAt ?? null,
    nextSessionAt: nextSession?.startAt ?? null,
    timeZone: firstBooking.clientTimeZone,
    firstAcceptedAt: firstBooking.createdAt,
    totals: totalCents > 0 ? [{ currency: firstBooking.currency, totalCents }] : [],
    nextSession,
    nearestBookingId: firstBooking.id,
  };
}

function listClients(query: URLSearchParams) {
  const acceptedBookings = listBookings().filter(({ confirmedAt }) => confirmedAt);
  const search = query.get('search')?.toLowerCase() ?? '';
  const clients = [...new Set(acceptedBookings.reverse().map(({ clientId }) => clientId))]
    .map(buildClient)
    .filter(({ firstName, label }) => `${firstName} ${label}`.toLowerCase().includes(search));
  if (query.get('sort') === 'name') {
    clients.sort((first, second) => first.firstName.localeCompare(second.firstName));
  } else if (query.get('sort') === 'session_count') {
    clients.sort((first, second) => second.sessionCount - first.sessionCount);
  }
  return clients;
}

export const clientHandlers = [
  defineRoute<ClientPage>('get', '/clients', ({ query }) => buildPage(listClients(query))),
  defineRoute<ClientPage>('get', '/clients/blocked', () =>
    buildPage([...clientState.blockedIds].map(buildClient)),
  ),
  defineRoute<ClientDetail>('get', '/clients/:id', ({ params }) => buildClient(params.id!)),
  defineRoute<ClientHistoryPage>('get', '/clients/:id/history', ({ params }) =>
    buildPage(
      listClientBookings(params.id!)
        .filter(({ confirmedAt, startAt }) => confirmedAt && Date.parse(startAt) < Date.now())
        .map(booking => ({ ...getNote(booking.id), ...booking }))
        .reverse(),
    ),
  ),
  defineRoute<BeautyProfile>('get', '/clients/:id/profile', ({ params }) =>
    getBeautyProfile(params.id!),
  ),
  defineRoute<BeautyProfile>('patch', '/clients/:id/profile', ({ params, body }) =>
    Object.assign(getBeautyProfile(params.id!), body),
  ),
  defineRoute('post', '/clients/:id/block', ({ params }) => {
    clientState.blockedIds.add(params.id!);
    for (const booking of listClientBookings(params.id!)) {
      if (booking.status === 'requested' || booking.status === 'confirmed') {
        booking.status = booking.status === 'requested' ? 'declined' : 'cancelled_artist';
      }
    }
  }),
  defineRoute('post', '/clients/:id/unblock', ({ params }) => {
    clientState.blockedIds.delete(params.id!);
  }),
];
