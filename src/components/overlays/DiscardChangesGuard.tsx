import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** Called before the screen is left. */
  onDiscard?(): void;
}

/** Asks before the user leaves the screen while `hasChanges` is true. */
export function DiscardChangesGuard({
  hasChanges,
  onDiscard,
}: DiscardChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function handleDiscard(): void {
    onDiscard?.();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
