import { QueryClient } from '@tanstack/react-query';

import {
  type BookingFilter,
  bookingKeys,
  findCachedBooking,
  findCoveringList,
} from '../../src/hooks/queries/bookingCache';
import { addBooking } from '../fakes/server/bookingFixtures';

const MONDAY = '2027-02-01T00:00:00.000Z';
const TUESDAY = '2027-02-02T00:00:00.000Z';

function createCacheWithList(filter: BookingFilter) {
  const items = [
    addBooking({ startAt: '2027-02-01T10:00:00Z' }),
    addBooking({ startAt: '2027-02-02T10:00:00Z' }),
  ];
  const queryClient = new QueryClient();
  queryClient.setQueryData(bookingKeys.list(filter), { pages: [{ items }], pageParams: [] });
  return { queryClient, items };
}

test("yesterday's list supplies the bookings from today on", () => {
  const { queryClient, items } = createCacheWithList({ status: ['confirmed'], from: MONDAY });

  const list = findCoveringList(queryClient, { status: ['confirmed'], from: TUESDAY });

  expect(list?.pages[0]?.items).toEqual([items[1]]);
});

test.each<[string, BookingFilter]>([
  ['starts later', { status: ['confirmed'], from: TUESDAY }],
  ['has other statuses', { status: ['completed'], from: MONDAY }],
])('a list that %s is not used', (_description, cachedFilter) => {
  const { queryClient } = createCacheWithList(cachedFilter);

  expect(findCoveringList(queryClient, { status: ['confirmed'], from: MONDAY })).toBeUndefined();
});

test('a booking on Home is found', () => {
  const booking = addBooking();
  const queryClient = new QueryClient();
  queryClient.setQueryData(bookingKeys.home, { bookings: [booking] });

  expect(findCachedBooking(queryClient, booking.id)).toEqual(booking);
});
