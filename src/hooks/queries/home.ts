import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Home } from '../../generated';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

import { bookingKeys } from './bookingCache';

/** The key omits the date, so that the cache also serves a start on a later day. */
export function useHome(): UseQueryResult<Home> {
  const { api } = useServices();
  const query = useQuery({
    queryKey: bookingKeys.home,
    queryFn: async ({ signal }) => (await api.getHome({ signal })).data,
    meta: { changedBy: ['account', 'booking', 'messages', 'notification'], isPersisted: true },
  });

  const { refetch } = query;
  const today = useToday();
  const previousDayRef = useRef(today);
  useEffect(() => {
    if (previousDayRef.current !== today) {
      previousDayRef.current = today;
      void refetch();
    }
  }, [today, refetch]);

  return query;
}
