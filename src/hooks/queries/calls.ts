import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { CallService } from '../../types/services/call';
import { useServices } from '../useServices';

/** Requests the room token as soon as `isRoomOpen`, so that the join does not wait for it. */
export function useJoinCall(
  call: CallService,
  bookingId: string,
  isRoomOpen: boolean,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const tokenOptions = queryOptions({
    queryKey: ['roomToken', bookingId],
    queryFn: () => call.createRoom(bookingId),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  useQuery({ ...tokenOptions, enabled: isRoomOpen });
  return useMutation({
    mutationFn: async () => call.join(await queryClient.fetchQuery(tokenOptions)),
    meta: { hasInlineError: true },
  });
}

/** A failure is not shown: the server reaches the same outcome when the room closes. */
export function useEndCall(bookingId: string): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.endCall({ path: { booking_id: bookingId } }),
    meta: { changes: ['booking'], hasInlineError: true },
  });
}
