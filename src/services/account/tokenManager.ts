import type { Api, TokenPair } from '../../generated';
import type { SecureStorage, Unsubscribe } from '../../types/services/device';
import { createEmitter } from '../../utils/emitter';
import { ApiError } from '../http/apiError';

import { TOKEN_STORAGE_KEY } from './storageKeys';

export interface TokenManager {
  /** Reads the stored tokens. A rejection means that storage failed, not that none exist. */
  load(): Promise<TokenPair | null>;
  save(tokens: TokenPair): Promise<void>;
  /** Forgets the tokens and returns them. */
  clear(): Promise<TokenPair | null>;
  /** Empty when signed out. */
  getAccessToken(): string;
  /**
   * Resolves an access token newer than `rejectedToken`. Concurrent callers share one request.
   * Only a 401 answer emits `onRevoked`: a network failure keeps the user signed in.
   */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  onRevoked(listener: () => void): Unsubscribe;
}

export function createTokenManager(storage: SecureStorage, publicApi: Api): TokenManager {
  const revocations = createEmitter();
  let currentTokens: TokenPair | null = null;
  let pendingRefresh: Promise<string> | null = null;

  async function save(tokens: TokenPair): Promise<void> {
    currentTokens = tokens;
    await storage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens));
  }

  async function rotateTokens(previousTokens: TokenPair): Promise<string> {
    // The user may sign out, or in as someone else, while the request is in flight.
    const isStillCurrent = (): boolean => currentTokens === previousTokens;
    try {
      const { refreshToken } = previousTokens;
      const { data: tokens } = await publicApi.refreshTokens({ body: { refreshToken } });
      if (!isStillCurrent()) {
        throw new ApiError(401);
      }
      await save(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && isStillCurrent()) {
        revocations.emit();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    save,
    async load() {
      const storedValue = await storage.getItem(TOKEN_STORAGE_KEY);
      currentTokens = storedValue ? JSON.parse(storedValue) : null;
      return currentTokens;
    },
    async clear() {
      const previousTokens = currentTokens;
      currentTokens = null;
      await storage.removeItem(TOKEN_STORAGE_KEY);
      return previousTokens;
    },
    getAccessToken: () => currentTokens?.accessToken ?? '',
    async refreshAccessToken(rejectedToken) {
      if (!currentTokens) {
        throw new ApiError(401);
      }
      if (currentTokens.accessToken !== rejectedToken) {
        return currentTokens.accessToken;
      }
      pendingRefresh ??= rotateTokens(currentTokens);
      return pendingRefresh;
    },
    onRevoked: revocations.subscribe,
  };
}
