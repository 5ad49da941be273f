import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallService } from '../../types/services/call';
import { useServices } from '../useServices';

export function useJoinCall(
  call: CallService,
  bookingId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => call.join(await call.createRoom(bookingId)),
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
