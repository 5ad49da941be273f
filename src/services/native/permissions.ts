import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
  RESULTS,
} from 'react-native-permissions';

import type { PermissionName, Permissions } from '../../types/services/device';

// A name without an entry needs no permission: Android's system picker and iOS's Bluetooth audio.
const SYSTEM_PERMISSIONS: Record<string, Partial<Record<PermissionName, Permission>>> = {
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
  },
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    bluetooth: PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
  },
};

async function isGranted(
  name: PermissionName,
  getStatus: (permission: Permission) => Promise<PermissionStatus>,
): Promise<boolean> {
  const permission = SYSTEM_PERMISSIONS[Platform.OS]?.[name];
  const status = permission ? await getStatus(permission) : RESULTS.GRANTED;
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const nativePermissions: Permissions = {
  check: name => isGranted(name, check),
  request: name => isGranted(name, request),
  openSettings: () => openSettings('application'),
};
