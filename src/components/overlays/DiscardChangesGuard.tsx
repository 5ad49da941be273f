import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the user leaves the screen while `hasChanges` is true. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
