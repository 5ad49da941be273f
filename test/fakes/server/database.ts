import type { ArtistBooking, TokenPair } from '../../../src/generated';

import { buildArtist } from './artistFixtures';

const resetters: (() => void)[] = [];

/** Returns mutable server state that is rebuilt by `buildState` before each test. */
export function defineState<State extends object>(buildState: () => State): State {
  const state = buildState();
  resetters.push(() => Object.assign(state, buildState()));
  return state;
}

export function resetDatabase() {
  resetters.forEach(resetState => resetState());
}

/** The state that several resources share. The server holds one artist. */
export const database = defineState(() => ({
  me: buildArtist(),
  password: 'correct horse',
  tokens: {
    accountId: 'account-1',
    accountKind: 'artist',
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  } as TokenPair,
  refreshCount: 0,
  bookings: [] as ArtistBooking[],
}));
