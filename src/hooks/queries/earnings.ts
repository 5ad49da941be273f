import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Earnings } from '../../generated';
import type { CalendarDay } from '../../utils/calendarDay';
import { useServices } from '../useServices';

/** Loads the six months that end with `lastMonth`. The previous ones stay while they load. */
export function useEarnings(lastMonth: CalendarDay): UseQueryResult<Earnings> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['earnings', lastMonth],
    queryFn: async ({ signal }) => (await api.getEarnings({ query: { lastMonth }, signal })).data,
    placeholderData: keepPreviousData,
    meta: { changedBy: ['account', 'booking'], isPersisted: true },
  });
}
