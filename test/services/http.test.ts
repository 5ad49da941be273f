import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { HttpResponse } from 'msw';

import { expireAccessToken } from '../fakes/server/auth';
import { database } from '../fakes/server/database';
import { buildError, defineRoute } from '../fakes/server/routing';
import { server } from '../fakes/server/server';
import { createSignedInServices } from '../helpers/createSignedInServices';

function failRoute(method: 'get' | 'post', path: string, status: number) {
  const resolve = jest.fn(() => buildError(status, 'failure', 'It failed.'));
  server.use(defineRoute(method, path, resolve, { isPublic: true }));
  return resolve;
}

test('concurrent 401 answers share one refresh', async () => {
  const { api } = await createSignedInServices();
  expireAccessToken();

  const responses = await Promise.all([api.getMe(), api.listBookings(), api.getMe()]);

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  expect(database.refreshCount).toBe(1);
});

test('a refused refresh signs the user out', async () => {
  const { api, store } = await createSignedInServices();
  expireAccessToken();
  database.tokens.refreshToken = 'revoked';

  await expect(api.getMe()).rejects.toMatchObject({ status: 401 });

  expect(store.getState().signIn.status).toBe('signedOut');
});

test('a network failure during refresh keeps the user signed in', async () => {
  const { api, store } = await createSignedInServices();
  expireAccessToken();
  server.use(defineRoute('post', '/auth/refresh', () => HttpResponse.error(), { isPublic: true }));

  await expect(api.getMe()).rejects.toMatchObject({ status: undefined });

  expect(store.getState().signIn.status).toBe('signedIn');
});

test('requests time out after 15 seconds', async () => {
  const { api } = await createSignedInServices();

  expect((await api.getMe()).config.timeout).toBe(15_000);
});

test.each([
  [503, 3],
  [403, 1],
])('a read that answers %i is sent %i times', async (status, expectedCount) => {
  const { api, queryClient } = await createSignedInServices();
  const resolve = failRoute('get', '/me', status);

  const result = queryClient.fetchQuery({
    queryKey: ['me'],
    queryFn: () => api.getMe(),
    retry: queryClient.getDefaultOptions().queries?.retry,
    retryDelay: 0,
  });

  await expect(result).rejects.toThrow('It failed.');
  expect(resolve).toHaveBeenCalledTimes(expectedCount);
});

test('a write is neither retried nor queued while offline', async () => {
  const { api, queryClient } = await createSignedInServices();
  const resolve = failRoute('post', '/bookings/:id/accept', 503);
  onlineManager.setOnline(false);
  const observer = new MutationObserver(queryClient, {
    mutationFn: () => api.acceptBooking({ path: { booking_id: '1' } }),
  });

  await expect(observer.mutate()).rejects.toThrow('It failed.');

  expect(resolve).toHaveBeenCalledTimes(1);
});

test("the clock follows the server's Date header", async () => {
  const { api, clock } = await createSignedInServices();
  const serverDate = new Date('2031-05-05T10:00:00Z');
  server.use(
    defineRoute('get', '/me', () =>
      HttpResponse.json({}, { headers: { Date: serverDate.toUTCString() } }),
    ),
  );

  await api.getMe();

  expect(new Date(clock.getTime()).toISOString()).toContain('2031-05-05T10:00');
});
