import axios from 'axios';

import { TEST_PASSWORD } from '../../../dev/testAccounts';
import { Api, type BookingStatus, type TokenPair } from '../../../src/generated';
import { createClient } from '../../../src/generated/client';

import { API_URL } from './environment';

export interface TestUser {
  id: string;
  email: string;
}

export interface BookingOptions {
  status?: BookingStatus;
  startAt?: string;
  startsInMinutes?: number;
  ageMinutes?: number;
  goalNote?: string;
  clientProducts?: string;
}

/** Calls the routes of server/dev/routes. */
export const devApi = axios.create({ baseURL: `${API_URL}/dev`, proxy: false });

function createApi(headers = {}): Api {
  return new Api({
    client: createClient({ baseURL: API_URL, headers, proxy: false, throwOnError: true }),
  });
}

/** By default an approved artist in UTC; see ArtistOptions in server/dev/routes/accounts.py. */
export async function createArtist(options = {}): Promise<TestUser> {
  return (await devApi.post('/artists', options)).data;
}

export async function createClientUser(options = {}): Promise<TestUser> {
  return (await devApi.post('/clients', options)).data;
}

/** By default a confirmed booking that starts in 4 minutes. */
export async function createBooking(
  artist: Pick<TestUser, 'email'>,
  client: Pick<TestUser, 'email'>,
  options: BookingOptions = {},
): Promise<{ id: string; startAt: string }> {
  const body = { artistEmail: artist.email, clientEmail: client.email, ...options };
  return (await devApi.post('/bookings', body)).data;
}

export async function logIn({ email }: Pick<TestUser, 'email'>): Promise<TokenPair> {
  return (await createApi().logIn({ body: { email, password: TEST_PASSWORD } })).data;
}

/** Returns the typed API, signed in as `user`. */
export async function createUserApi(user: Pick<TestUser, 'email'>): Promise<Api> {
  return createApi({ Authorization: `Bearer ${(await logIn(user)).accessToken}` });
}
