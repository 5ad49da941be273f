import { hashKey, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';

import type { ArtistBooking, Home, ListBookingsData } from '../../generated';

import type { Page } from './paging';

export type BookingFilter = Omit<NonNullable<ListBookingsData['query']>, 'cursor'>;
export type BookingPages = InfiniteData<Page<ArtistBooking>, string | undefined>;

export const bookingKeys = {
  home: ['home'],
  lists: ['bookings', 'list'],
  list: (filter: BookingFilter) => [...bookingKeys.lists, filter],
  detail: (bookingId: string) => ['bookings', 'detail', bookingId],
  dayCounts: (from: string, to: string) => ['bookings', 'dayCounts', from, to],
};

/** Returns the lists that have data, the most recently fetched first. */
function getCachedLists(queryClient: QueryClient): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: bookingKeys.lists, predicate: query => query.state.data !== undefined })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

function getItems(list: Query): ArtistBooking[] {
  return (list.state.data as BookingPages).pages.flatMap(page => page.items);
}

export function findCachedBooking(
  queryClient: QueryClient,
  bookingId: string,
): ArtistBooking | undefined {
  const homeBookings = queryClient.getQueryData<Home>(bookingKeys.home)?.bookings ?? [];
  return [...getCachedLists(queryClient).flatMap(getItems), ...homeBookings].find(
    booking => booking.id === bookingId,
  );
}

/**
 * Derives the list for `filter` from a cached one that differs only by an earlier `from`.
 * Schedule's `from` changes at midnight, which would otherwise leave it empty while offline.
 */
export function findCoveringList(
  queryClient: QueryClient,
  filter: BookingFilter,
): BookingPages | undefined {
  const { from } = filter;
  if (!from) {
    return undefined;
  }
  const coveringList = getCachedLists(queryClient).find(list => {
    const cachedFilter = list.queryKey.at(-1) as BookingFilter;
    return (
      (cachedFilter.from ?? '') <= from &&
      hashKey([{ ...cachedFilter, from }]) === hashKey([filter])
    );
  });
  const items =
    coveringList &&
    getItems(coveringList).filter(({ startAt }) => Date.parse(startAt) >= Date.parse(from));
  return items?.length
    ? { pages: [{ items, nextCursor: null }], pageParams: [undefined] }
    : undefined;
}
