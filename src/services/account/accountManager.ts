import type { Api, TokenPair } from '../../generated';
import type { AppStore } from '../../store/createStore';
import { signInFailed, signedIn, signedOut } from '../../store/signInSlice';
import { toastShown } from '../../store/toastSlice';
import type { KeyValueStorage, SecureStorage, Unsubscribe } from '../../types/services/device';
import { createEmitter } from '../../utils/emitter';
import type { CachePersistence } from '../cache/cachePersistence';

import { INSTALLED_MARKER_KEY } from './storageKeys';
import type { TokenManager } from './tokenManager';

export interface AccountManager {
  /** Resumes the stored sign-in and its cache, without the network. */
  restore(): Promise<void>;
  signIn(tokens: TokenPair): Promise<void>;
  /** Clears tokens, private drafts and the cache, and revokes the refresh token if reachable. */
  signOut(): Promise<void>;
  /** Also emitted when the server revokes the sign-in. */
  onSignOut(listener: () => void): Unsubscribe;
}

interface Dependencies {
  tokens: TokenManager;
  publicApi: Api;
  persistence: CachePersistence;
  secureStorage: SecureStorage;
  plainStorage: KeyValueStorage;
  store: AppStore;
}

export function createAccountManager(dependencies: Dependencies): AccountManager {
  const { tokens, publicApi, persistence, secureStorage, plainStorage, store } = dependencies;
  const signOuts = createEmitter();

  /** iOS keeps keychain entries after an uninstall, and removes plain storage. */
  async function clearPreviousInstallation(): Promise<void> {
    if ((await plainStorage.getItem(INSTALLED_MARKER_KEY)) === null) {
      await secureStorage.clear();
      await plainStorage.setItem(INSTALLED_MARKER_KEY, 'true');
    }
  }

  async function enterAccount(accountId: string): Promise<void> {
    await persistence.start(accountId);
    store.dispatch(signedIn(accountId));
  }

  async function leaveAccount(): Promise<TokenPair | null> {
    signOuts.emit();
    store.dispatch(signedOut());
    const previousTokens = await tokens.clear();
    await persistence.clear();
    return previousTokens;
  }

  // Private drafts stay in the keychain, so that signing in again recovers them.
  tokens.onRevoked(() => {
    void leaveAccount();
    store.dispatch(toastShown({ message: 'Please sign in again.' }));
  });

  return {
    async restore() {
      try {
        await clearPreviousInstallation();
        const storedTokens = await tokens.load();
        await (storedTokens ? enterAccount(storedTokens.accountId) : store.dispatch(signedOut()));
      } catch {
        store.dispatch(signInFailed());
      }
    },
    async signIn(newTokens) {
      await tokens.save(newTokens);
      await enterAccount(newTokens.accountId);
    },
    async signOut() {
      const previousTokens = await leaveAccount();
      await secureStorage.clear();
      if (previousTokens) {
        const { refreshToken } = previousTokens;
        // Sign-out works offline: the device no longer holds the token, which later expires.
        publicApi.logOut({ body: { refreshToken } }).catch(() => undefined);
      }
    },
    onSignOut: signOuts.subscribe,
  };
}
