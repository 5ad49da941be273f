import type { TokenPair } from '../../../src/generated';

import { buildArtist } from './artistFixtures';
import { database, defineState } from './database';
import { buildError, defineRoute } from './routing';

const PUBLIC = { isPublic: true };

export const RESET_CODE = '48151623';

export const accountState = defineState(() => ({
  resetRequestEmails: [] as string[],
  isDeleted: false,
}));

function buildFieldError(status: number, code: string, fieldName: string, message: string) {
  return buildError(status, code, message, { [fieldName]: message });
}

export const accountHandlers = [
  defineRoute<TokenPair>(
    'post',
    '/auth/signup',
    ({ body }) => {
      if (body.email === database.me.email) {
        const message = 'An account with this e-mail already exists.';
        return buildFieldError(409, 'email_taken', 'email', message);
      }
      database.me = buildArtist({
        email: body.email,
        status: 'draft',
        listed: false,
        displayName: '',
      });
      database.password = body.password;
      return database.tokens;
    },
    PUBLIC,
  ),
  defineRoute(
    'post',
    '/auth/forgot',
    ({ body }) => {
      accountState.resetRequestEmails.push(body.email);
    },
    PUBLIC,
  ),
  defineRoute(
    'post',
    '/auth/reset',
    ({ body }) => {
      if (body.code !== RESET_CODE || !accountState.resetRequestEmails.includes(body.email)) {
        throw buildFieldError(422, 'invalid_code', 'code', 'That code is wrong or has expired.');
      }
      accountState.resetRequestEmails = [];
      database.password = body.password;
    },
    PUBLIC,
  ),
  defineRoute('post', '/account/delete', ({ body }) => {
    if (body.password !== database.password) {
      throw buildFieldError(422, 'wrong_password', 'password', "That password isn't right.");
    }
    accountState.isDeleted = true;
    database.tokens = { ...database.tokens, accessToken: 'revoked', refreshToken: 'revoked' };
  }),
];
