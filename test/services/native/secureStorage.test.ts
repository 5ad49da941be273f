import * as Keychain from 'react-native-keychain';

import { nativeSecureStorage } from '../../../src/services/native/secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getAllGenericPasswordServices: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const STORED_ENTRY = {
  service: 'blush-hour.tokens',
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

beforeEach(() => jest.clearAllMocks());

test('getItem returns the password of the entry for the key', async () => {
  keychain.getGenericPassword.mockResolvedValue({
    ...STORED_ENTRY,
    username: 'tokens',
    password: 'secret',
  });

  expect(await nativeSecureStorage.getItem('tokens')).toBe('secret');
  expect(keychain.getGenericPassword).toHaveBeenCalledWith({ service: 'blush-hour.tokens' });
});

test('getItem returns null for a missing entry', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await nativeSecureStorage.getItem('tokens')).toBeNull();
});

test('getItem does not report a keychain failure as a missing entry', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(nativeSecureStorage.getItem('tokens')).rejects.toThrow('not allowed');
});

test('setItem stores an entry that is readable on this device while the screen is locked', async () => {
  keychain.setGenericPassword.mockResolvedValue(STORED_ENTRY);

  await nativeSecureStorage.setItem('tokens', 'secret');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service: 'blush-hour.tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('setItem rejects when the keychain resolves false', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(nativeSecureStorage.setItem('tokens', 'secret')).rejects.toThrow('key=tokens');
});

test('removeItem resets only the entry for the key', async () => {
  await nativeSecureStorage.removeItem('tokens');

  expect(keychain.resetGenericPassword.mock.calls).toEqual([[{ service: 'blush-hour.tokens' }]]);
});

test('clear resets every entry of the app and no other', async () => {
  keychain.getAllGenericPasswordServices.mockResolvedValue([
    'blush-hour.tokens',
    'another-library',
    'blush-hour.draft',
  ]);

  await nativeSecureStorage.clear();

  expect(keychain.resetGenericPassword.mock.calls).toEqual([
    [{ service: 'blush-hour.tokens' }],
    [{ service: 'blush-hour.draft' }],
  ]);
});
