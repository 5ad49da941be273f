import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  Api,
  ArtistApplication,
  ArtistReview,
  QueuedApplication,
  RecordedAction,
  RosterEntry,
  RosterFilter,
} from '../../generated';
import type { QueryMeta } from '../../types/queryMeta';
import { useServices } from '../useServices';

import { getPagingOptions, type PagedQuery } from './paging';

const directorKeys = {
  queue: ['director', 'queue'],
  roster: (search: string, filter: RosterFilter) => ['director', 'roster', filter, search],
  review: (artistId: string) => ['director', 'review', artistId],
  actions: (artistId: string) => ['director', 'actions', artistId],
};

// Never persisted: the results hold other users' handles, addresses and unlisted images.
const QUERY_META: QueryMeta = { changedBy: ['application', 'account'] };

export function useApplicationQueue(): PagedQuery<QueuedApplication> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...getPagingOptions<QueuedApplication>(),
    queryKey: directorKeys.queue,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listOpenApplications({ query: { cursor }, signal })).data,
    meta: QUERY_META,
  });
}

export function useRoster(search: string, filter: RosterFilter): PagedQuery<RosterEntry> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...getPagingOptions<RosterEntry>(),
    queryKey: directorKeys.roster(search, filter),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listRoster({ query: { search, filter, cursor }, signal })).data,
    placeholderData: keepPreviousData,
    meta: QUERY_META,
  });
}

export function useArtistReview(artistId: string): UseQueryResult<ArtistReview> {
  const { api } = useServices();
  return useQuery({
    queryKey: directorKeys.review(artistId),
    queryFn: async ({ signal }) =>
      (await api.getArtistReview({ path: { artist_id: artistId }, signal })).data,
    // Profile edits are not announced to directors.
    staleTime: 0,
    meta: QUERY_META,
  });
}

export function useDirectorActions(artistId: string): PagedQuery<RecordedAction> {
  const { api } = useServices();
  const path = { artist_id: artistId };
  return useInfiniteQuery({
    ...getPagingOptions<RecordedAction>(),
    queryKey: directorKeys.actions(artistId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listDirectorActions({ path, query: { cursor }, signal })).data,
    meta: { changedBy: ['account', 'ticket'] },
  });
}

/** The variable is the application id. A failure is not shown: a decision works without it. */
export function useOpenApplication(): UseMutationResult<ArtistApplication, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (applicationId: string) =>
      (await api.openApplication({ path: { application_id: applicationId } })).data,
    meta: { changes: ['application', 'account'], hasInlineError: true },
  });
}

export function useApproveApplication(
  applicationId: string,
): UseMutationResult<ArtistApplication, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async () =>
      (await api.approveApplication({ path: { application_id: applicationId } })).data,
    meta: { changes: ['application', 'account'] },
  });
}

/** The mutation's variable is the reason. */
export function useRejectApplication(
  applicationId: string,
): UseMutationResult<ArtistApplication, Error, string> {
  const { api } = useServices();
  const path = { application_id: applicationId };
  return useMutation({
    mutationFn: async (reason: string) =>
      (await api.rejectApplication({ path, body: { reason } })).data,
    meta: { changes: ['application', 'account'], hasInlineError: true },
  });
}

/** Stores the review that `sendRequest` returns, so the screen updates before the refetch. */
function useReviewMutation<Variables = void>(
  sendRequest: (api: Api, variables: Variables) => Promise<{ data: ArtistReview }>,
  { hasInlineError = false } = {},
): UseMutationResult<ArtistReview, Error, Variables> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(api, variables)).data,
    onSuccess: review => queryClient.setQueryData(directorKeys.review(review.id), review),
    meta: { changes: ['account'], hasInlineError },
  });
}

/** The mutation's variable is the reason. */
export function useSuspendArtist(artistId: string): UseMutationResult<ArtistReview, Error, string> {
  return useReviewMutation(
    (api, reason: string) => api.suspendArtist({ path: { artist_id: artistId }, body: { reason } }),
    { hasInlineError: true },
  );
}

export function useReinstateArtist(artistId: string): UseMutationResult<ArtistReview, Error, void> {
  return useReviewMutation(api => api.reinstateArtist({ path: { artist_id: artistId } }));
}

export function useDismissFlag(
  artistId: string,
  flagId: string,
): UseMutationResult<ArtistReview, Error, void> {
  return useReviewMutation(api =>
    api.dismissFlag({ path: { artist_id: artistId, flag_id: flagId } }),
  );
}
