// UNIMPLEMENTED
export function NotificationPermissionRow(): null {
  return null;
}
