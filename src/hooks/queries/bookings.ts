import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ArtistBooking, DayCount } from '../../generated';
import type { MutationMeta, QueryMeta } from '../../types/queryMeta';
import { useServices } from '../useServices';

import {
  type BookingFilter,
  bookingKeys,
  type BookingPages,
  findCachedBooking,
  findCoveringList,
} from './bookingCache';
import { getPagingOptions, type PagedQuery } from './paging';

const QUERY_META: QueryMeta = { changedBy: ['booking', 'messages'], isPersisted: true };
const MUTATION_META: MutationMeta = { changes: ['booking'] };

export function useBookings(filter: BookingFilter): PagedQuery<ArtistBooking> {
  const { api, queryClient } = useServices();
  return useInfiniteQuery({
    ...getPagingOptions<ArtistBooking>(),
    queryKey: bookingKeys.list(filter),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listBookings({ query: { ...filter, cursor }, signal })).data,
    placeholderData: () => findCoveringList(queryClient, filter),
    meta: QUERY_META,
  });
}

export function usePendingRequests(): PagedQuery<ArtistBooking> {
  return useBookings({ status: ['requested'], sort: 'expiry', limit: 100 });
}

/** Starts from the copy in a cached list or on Home, so the booking opens at once and offline. */
export function useBooking(bookingId: string): UseQueryResult<ArtistBooking> {
  const { api, queryClient } = useServices();
  return useQuery({
    queryKey: bookingKeys.detail(bookingId),
    queryFn: async ({ signal }) =>
      (await api.getBooking({ path: { booking_id: bookingId }, signal })).data,
    initialData: () => findCachedBooking(queryClient, bookingId),
    initialDataUpdatedAt: 1,
    meta: QUERY_META,
  });
}

export function useBookingDayCounts(from: string, to: string): UseQueryResult<DayCount[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: bookingKeys.dayCounts(from, to),
    queryFn: async ({ signal }) =>
      (await api.listBookingDayCounts({ query: { from, to }, signal })).data.items,
    meta: { changedBy: ['booking'], isPersisted: true },
  });
}

/** Shows the server's answer everywhere at once; the refetch then corrects list membership. */
function useStoreBooking(): (booking: ArtistBooking) => void {
  const { queryClient } = useServices();
  return booking => {
    queryClient.setQueryData<ArtistBooking>(bookingKeys.detail(booking.id), old => old && booking);
    queryClient.setQueriesData<BookingPages>(
      { queryKey: bookingKeys.lists },
      data =>
        data && {
          ...data,
          pages: data.pages.map(page => ({
            ...page,
            items: page.items.map(item => (item.id === booking.id ? booking : item)),
          })),
        },
    );
  };
}

export function useAcceptBooking(bookingId: string): UseMutationResult<ArtistBooking, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async () => (await api.acceptBooking({ path: { booking_id: bookingId } })).data,
    onSuccess: useStoreBooking(),
    meta: MUTATION_META,
  });
}

/** The mutation's variable is the reason. */
export function useEndBooking(
  action: 'declineBooking' | 'cancelBooking',
  bookingId: string,
): UseMutationResult<ArtistBooking, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (reason: string) =>
      (await api[action]({ path: { booking_id: bookingId }, body: { reason } })).data,
    onSuccess: useStoreBooking(),
    meta: { ...MUTATION_META, hasInlineError: true },
  });
}
