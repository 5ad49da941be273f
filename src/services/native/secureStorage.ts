import * as Keychain from 'react-native-keychain';

import type { SecureStorage } from '../../types/services/device';

const SERVICE_PREFIX = 'blush-hour.';

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    const entry = await Keychain.getGenericPassword({ service: SERVICE_PREFIX + key });
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      // Tokens must be readable during a call with the screen locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain refused to store key=${key}`);
    }
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: SERVICE_PREFIX + key });
  },
  async clear() {
    const services = await Keychain.getAllGenericPasswordServices();
    const ownServices = services.filter(service => service.startsWith(SERVICE_PREFIX));
    await Promise.all(ownServices.map(service => Keychain.resetGenericPassword({ service })));
  },
};
