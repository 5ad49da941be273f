import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ArtistApplication, OwnArtist, SocialHandleInput } from '../../generated';
import { useServices } from '../useServices';

import { ME_QUERY_KEY, useMe } from './me';

const APPLICATION_QUERY_KEY = ['ownApplication'];

/** Disabled for an artist who has never applied. */
export function useLatestApplication(): UseQueryResult<ArtistApplication> {
  const { api } = useServices();
  return useQuery({
    queryKey: APPLICATION_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.getLatestApplication({ signal })).data,
    enabled: useMe().status !== 'draft',
    meta: { changedBy: ['application', 'account'], isPersisted: true },
  });
}

/** Success changes her status, which opens Application status. */
export function useSubmitApplication(): UseMutationResult<
  ArtistApplication,
  Error,
  SocialHandleInput[]
> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: async (socialHandles: SocialHandleInput[]) =>
      (await api.submitApplication({ body: { socialHandles } })).data,
    onSuccess(application) {
      queryClient.setQueryData(APPLICATION_QUERY_KEY, application);
      queryClient.setQueryData<OwnArtist>(ME_QUERY_KEY, me => me && { ...me, status: 'applicant' });
    },
    meta: { changes: ['account'], hasInlineError: true },
  });
}
