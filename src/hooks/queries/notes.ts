import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { OwnSessionNote } from '../../generated';
import { useServices } from '../useServices';

/** Private, so never persisted. */
export function useSessionNote(bookingId: string): UseQueryResult<OwnSessionNote> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['notes', bookingId],
    queryFn: async ({ signal }) =>
      (await api.getSessionNote({ path: { booking_id: bookingId }, signal })).data,
    meta: { changedBy: ['note'] },
  });
}
