import type { Health, OwnArtist, TokenPair } from '../../../src/generated';

import { database } from './database';
import { buildError, defineRoute } from './routing';

const PUBLIC = { isPublic: true };

export function expireAccessToken() {
  database.tokens = { ...database.tokens, accessToken: 'not-yet-issued' };
}

export const authHandlers = [
  defineRoute<Health>('get', '/health', () => ({ status: 'ok' }), PUBLIC),
  defineRoute<OwnArtist>('get', '/me', () => database.me),
  defineRoute<TokenPair>(
    'post',
    '/auth/login',
    ({ body }) =>
      body.email === database.me.email && body.password === database.password
        ? database.tokens
        : buildError(401, 'invalid_credentials', "That e-mail and password don't match."),
    PUBLIC,
  ),
  defineRoute<TokenPair>(
    'post',
    '/auth/refresh',
    ({ body }) => {
      if (body.refreshToken !== database.tokens.refreshToken) {
        return buildError(401, 'unauthorized', 'Please sign in again.');
      }
      database.refreshCount += 1;
      const suffix = database.refreshCount + 1;
      database.tokens = { ...database.tokens, accessToken: `access-${suffix}`, refreshToken: `refresh-${suffix}` };
      return database.tokens;
    },
    PUBLIC,
  ),
  defineRoute(
    'post',
    '/auth/logout',
    () => {
      database.tokens = { ...database.tokens, refreshToken: 'revoked' };
    },
    PUBLIC,
  ),
];
