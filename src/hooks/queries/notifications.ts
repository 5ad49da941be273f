import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { NotificationFilter, UserNotification } from '../../generated';
import { useServices } from '../useServices';

import { getPagingOptions, type PagedQuery } from './paging';

export function useNotifications(): PagedQuery<UserNotification> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...getPagingOptions<UserNotification>(),
    queryKey: ['notifications'],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listNotifications({ query: { cursor }, signal })).data,
    meta: { changedBy: ['notification'], isPersisted: true },
  });
}

/** An empty filter marks all. With `isSilent`, a failure shows no toast. */
export function useMarkNotificationsRead({ isSilent = false } = {}): UseMutationResult<
  unknown,
  Error,
  NotificationFilter
> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: NotificationFilter) => api.markNotificationsRead({ body }),
    meta: { changes: ['notification'], hasInlineError: isSilent },
  });
}
