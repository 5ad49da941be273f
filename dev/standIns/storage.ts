import type { SecureStorage } from '../../src/types/services/device';

/** Stands in for both the keychain and AsyncStorage. */
export function createBrowserStorage(prefix: string): SecureStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    async clear() {
      const keys = Object.keys(localStorage).filter(key => key.startsWith(prefix));
      keys.forEach(key => localStorage.removeItem(key));
    },
  };
}
