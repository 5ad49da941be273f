import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ClientBooking } from '../../src/generated';
import { useServices } from '../../src/hooks/useServices';

export function useClientBooking(bookingId: string): UseQueryResult<ClientBooking> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['clientBooking', bookingId],
    queryFn: async () => (await api.getClientBooking({ path: { booking_id: bookingId } })).data,
    meta: { changedBy: ['booking', 'messages'] },
  });
}
