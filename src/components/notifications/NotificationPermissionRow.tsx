import type { ReactElement } from 'react';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { ListRow } from '../ListRow';

/** Asks for the permission, or opens the system settings once it is granted. */
export function NotificationPermissionRow(): ReactElement {
  const { permissions } = useServices();
  const { isGranted, request } = useNotificationPermission();

  return isGranted === false ? (
    <ListRow
      icon="bell-off-outline"
      iconColor="warning"
      title="Turn on notifications"
      subtitle="Hear about requests, decisions and sessions in time."
      onPress={request}
    />
  ) : (
    <ListRow
      icon="bell-ring-outline"
      title="Notification settings"
      value={isGranted && 'On'}
      onPress={permissions.openSettings}
    />
  );
}
