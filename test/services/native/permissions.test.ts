import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';

import { nativePermissions } from '../../../src/services/native/permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'photos', 'ios.permission.PHOTO_LIBRARY'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'bluetooth', 'android.permission.BLUETOOTH_CONNECT'],
] as const)('on %s, %s requests %s', async (platform, name, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativePermissions.request(name);

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test.each([
  ['android', 'photos'],
  ['ios', 'bluetooth'],
] as const)('on %s, %s is granted without a prompt', async (platform, name) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await nativePermissions.request(name)).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('the status %s resolves %s', async (status, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValueOnce(status);

  expect(await nativePermissions.request('photos')).toBe(expected);
});

test('check never prompts', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');

  expect(await nativePermissions.check('camera')).toBe(false);
  expect(request).not.toHaveBeenCalled();
});

test("openSettings opens the app's own page", async () => {
  await nativePermissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
