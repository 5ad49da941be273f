import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { OwnArtist, PreferencesUpdate, ProfileUpdate } from '../../generated';
import type { MutationMeta } from '../../types/queryMeta';
import { useServices } from '../useServices';

import { ME_QUERY_KEY } from './me';

function useMeMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: OwnArtist }>,
  meta?: MutationMeta,
): UseMutationResult<OwnArtist, Error, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: me => queryClient.setQueryData(ME_QUERY_KEY, me),
    meta: { changes: ['account'], ...meta },
  });
}

export function useUpdateProfile(): UseMutationResult<OwnArtist, Error, ProfileUpdate> {
  const { api } = useServices();
  return useMeMutation((body: ProfileUpdate) => api.updateProfile({ body }), {
    hasInlineError: true,
  });
}

export function useUpdatePreferences(): UseMutationResult<OwnArtist, Error, PreferencesUpdate> {
  const { api } = useServices();
  // The server groups bookings into days and months in her time zone.
  return useMeMutation((body: PreferencesUpdate) => api.updatePreferences({ body }), {
    changes: ['account', 'booking'],
  });
}

export function useRemoveAvatar(): UseMutationResult<OwnArtist, Error, void> {
  const { api } = useServices();
  return useMeMutation<void>(() => api.removeAvatar());
}
