import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  BeautyProfile,
  BeautyProfileUpdate,
  ClientDetail,
  ClientHistoryEntry,
  ClientSort,
  ClientSummary,
} from '../../generated';
import { MINUTE_MS } from '../../utils/duration';
import { useServices } from '../useServices';

import { getPagingOptions, type PagedQuery } from './paging';

const PAGE_SIZE = 30;
const SEARCH_LIFETIME_MS = 5 * MINUTE_MS;

const clientKeys = {
  list: (sort: ClientSort, search: string) => ['clients', 'list', sort, search],
  blocked: ['clients', 'blocked'],
  detail: (clientId: string) => ['clients', 'detail', clientId],
  history: (clientId: string) => ['clients', 'history', clientId],
  profile: (clientId: string) => ['clients', 'profile', clientId],
};

/** The previous result stays as placeholder data while a new `sort` or `search` loads. */
export function useClients(sort: ClientSort, search: string): PagedQuery<ClientSummary> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...getPagingOptions<ClientSummary>(),
    ...(search ? { gcTime: SEARCH_LIFETIME_MS } : {}),
    queryKey: clientKeys.list(sort, search),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listClients({ query: { sort, search, cursor, limit: PAGE_SIZE }, signal })).data,
    placeholderData: keepPreviousData,
    meta: { changedBy: ['booking', 'client'], isPersisted: search === '' },
  });
}

export function useBlockedClients(): PagedQuery<ClientSummary> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...getPagingOptions<ClientSummary>(),
    queryKey: clientKeys.blocked,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listBlockedClients({ query: { sort: 'name', cursor }, signal })).data,
    meta: { changedBy: ['client'] },
  });
}

export function useClientDetail(clientId: string): UseQueryResult<ClientDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: clientKeys.detail(clientId),
    queryFn: async ({ signal }) =>
      (await api.getClientDetail({ path: { client_id: clientId }, signal })).data,
    meta: { changedBy: ['booking', 'client'], isPersisted: true },
  });
}

/** Holds private notes, so never persisted. */
export function useClientHistory(clientId: string): PagedQuery<ClientHistoryEntry> {
  const { api } = useServices();
  const path = { client_id: clientId };
  return useInfiniteQuery({
    ...getPagingOptions<ClientHistoryEntry>(),
    queryKey: clientKeys.history(clientId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listClientHistory({ path, query: { cursor }, signal })).data,
    meta: { changedBy: ['booking', 'note'] },
  });
}

/** Private, so never persisted. */
export function useBeautyProfile(clientId: string): UseQueryResult<BeautyProfile> {
  const { api } = useServices();
  return useQuery({
    queryKey: clientKeys.profile(clientId),
    queryFn: async ({ signal }) =>
      (await api.getBeautyProfile({ path: { client_id: clientId }, signal })).data,
    meta: { changedBy: ['client'] },
  });
}

export function useUpdateBeautyProfile(
  clientId: string,
): UseMutationResult<BeautyProfile, Error, BeautyProfileUpdate> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: async (body: BeautyProfileUpdate) =>
      (await api.updateBeautyProfile({ path: { client_id: clientId }, body })).data,
    onSuccess: profile => queryClient.setQueryData(clientKeys.profile(clientId), profile),
    // Bookings show the label.
    meta: { changes: ['client', 'booking'], hasInlineError: true },
  });
}

export function useChangeClientBlock(
  action: 'blockClient' | 'unblockClient',
  clientId: string,
): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api[action]({ path: { client_id: clientId } }),
    meta: { changes: ['client', 'booking', 'messages'] },
  });
}
