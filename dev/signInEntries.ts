import type { TokenPair } from '../src/generated';
import { INSTALLED_MARKER_KEY, TOKEN_STORAGE_KEY } from '../src/services/account/storageKeys';

import { getStoragePrefix, type PreviewApp } from './storageKeys';

/** Returns the localStorage entries with which `app` starts signed in. */
export function buildSignInEntries(app: PreviewApp, tokens: TokenPair): Record<string, string> {
  return {
    [getStoragePrefix(app, 'plain') + INSTALLED_MARKER_KEY]: 'true',
    [getStoragePrefix(app, 'secure') + TOKEN_STORAGE_KEY]: JSON.stringify(tokens),
  };
}
