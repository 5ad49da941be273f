import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';

import type { ChangedResource } from '../../generated';
import { DAY_MS, MINUTE_MS } from '../../utils/duration';
import { ApiError } from '../http/apiError';

export const CACHE_LIFETIME_MS = 7 * DAY_MS;
const READ_RETRY_COUNT = 2;

/** Refetches the queries that are `changedBy` one of `resources`, or all when it is omitted. */
export async function refetchChangedQueries(
  queryClient: QueryClient,
  resources?: ChangedResource[],
): Promise<void> {
  const predicate = (query: Query): boolean =>
    !resources || resources.some(resource => query.meta?.changedBy?.includes(resource));
  // A first fetch that is already in flight may predate the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < READ_RETRY_COUNT && error instanceof ApiError && error.isTransient,
      },
      // "always" fails an offline write at once; the default would queue and replay it.
      mutations: { networkMode: 'always', retry: false },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError) {
          onMutationError(error);
        }
      },
      // A refused write usually means that the cached state is outdated, so it refetches too.
      onSettled(_data, _error, _variables, _context, mutation) {
        if (mutation.meta?.changes) {
          void refetchChangedQueries(queryClient, mutation.meta.changes);
        }
      },
    }),
  });
  return queryClient;
}
