import { waitFor } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '../../src/services/cache/cachePersistence';
import { createAppServices } from '../../src/services/createAppServices';
import { database } from '../fakes/server/database';
import { createSignedInServices } from '../helpers/createSignedInServices';

const PERSISTED = { isPersisted: true };

async function createServicesWithStoredQuery() {
  const services = await createSignedInServices();
  const readCache = () => services.platform.plainStorage.entries.get(CACHE_STORAGE_KEY);
  await services.queryClient.fetchQuery({ queryKey: ['private'], queryFn: () => 'secret note' });
  await services.queryClient.fetchQuery({
    queryKey: ['list'],
    queryFn: () => 'cached list',
    meta: PERSISTED,
  });
  await waitFor(() => expect(readCache()).toContain('cached list'));
  return { ...services, readCache };
}

test('only queries marked isPersisted are stored', async () => {
  const { readCache } = await createServicesWithStoredQuery();

  expect(readCache()).not.toContain('secret note');
});

test('a failed refetch keeps the stored data', async () => {
  const { queryClient, readCache } = await createServicesWithStoredQuery();

  await queryClient.prefetchQuery({
    queryKey: ['list'],
    queryFn: () => Promise.reject(new Error('failed')),
    staleTime: 0,
    meta: PERSISTED,
  });

  await waitFor(() => expect(readCache()).toContain('"errorUpdateCount":1'));
  expect(readCache()).toContain('cached list');
});

test("another account does not restore this account's cache", async () => {
  const { platform } = await createServicesWithStoredQuery();
  const nextServices = createAppServices(platform);

  await nextServices.account.signIn({ ...database.tokens, accountId: 'account-2' });

  expect(nextServices.queryClient.getQueryData(['list'])).toBeUndefined();
});

test('sign-out clears the cache and the keychain', async () => {
  const { account, platform, queryClient, readCache } = await createServicesWithStoredQuery();

  await account.signOut();

  expect([readCache(), queryClient.getQueryData(['list'])]).toEqual([undefined, undefined]);
  expect(platform.secureStorage.entries.size).toBe(0);
});

test('a query that exceeds the size limit is not stored', async () => {
  const { queryClient, readCache } = await createServicesWithStoredQuery();

  await queryClient.fetchQuery({
    queryKey: ['large'],
    queryFn: () => 'x'.repeat(700_000),
    meta: PERSISTED,
  });
  queryClient.setQueryData(['list'], 'newer list', { updatedAt: Date.now() + 1000 });

  await waitFor(() => expect(readCache()).toContain('newer list'));
  expect(readCache()).not.toContain('xxx');
});
