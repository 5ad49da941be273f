import type { PermissionName, Permissions } from '../../src/types/services/device';
import { DENIED_PERMISSIONS_KEY } from '../storageKeys';

export function getDeniedPermissions(): string[] {
  return localStorage.getItem(DENIED_PERMISSIONS_KEY)?.split(',').filter(Boolean) ?? [];
}

async function isGranted(name: PermissionName): Promise<boolean> {
  return !getDeniedPermissions().includes(name);
}

export const previewPermissions: Permissions = {
  check: isGranted,
  request: isGranted,
  /** Acts as a user who grants everything in Settings and returns to the app. */
  async openSettings() {
    localStorage.removeItem(DENIED_PERMISSIONS_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
