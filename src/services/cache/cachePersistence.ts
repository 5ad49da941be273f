import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../../types/services/device';

import { CACHE_LIFETIME_MS } from './createQueryClient';
import { serializeCache } from './serializeCache';

export const CACHE_STORAGE_KEY = 'query-cache';
// Increment when the shape of a persisted response changes.
const CACHE_VERSION = 1;

export interface CachePersistence {
  /** Restores the cache of `accountId`, then stores each change. */
  start(accountId: string): Promise<void>;
  /** Empties the cache in memory and in storage. */
  clear(): Promise<void>;
}

export function createCachePersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): CachePersistence {
  let stopPersisting: (() => void) | undefined;

  return {
    async start(accountId) {
      // A write that finished after the previous sign-out may have stored its result.
      queryClient.clear();
      let isStopped = false;
      const persister = createAsyncStoragePersister({
        key: CACHE_STORAGE_KEY,
        serialize: serializeCache,
        storage: {
          ...storage,
          // Writes are throttled, so one may be due after sign-out.
          setItem: async (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
        },
      });
      const options = { queryClient, persister, buster: `${CACHE_VERSION}:${accountId}` };
      // An unreadable cache is removed by the library and refilled from the server.
      await persistQueryClientRestore({ ...options, maxAge: CACHE_LIFETIME_MS }).catch(
        () => undefined,
      );
      const unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: query =>
            query.meta?.isPersisted === true && query.state.data !== undefined,
          shouldDehydrateMutation: () => false,
        },
      });
      stopPersisting = () => {
        isStopped = true;
        unsubscribe();
      };
    },
    async clear() {
      stopPersisting?.();
      await queryClient.cancelQueries();
      queryClient.clear();
      await storage.removeItem(CACHE_STORAGE_KEY);
    },
  };
}
