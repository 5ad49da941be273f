import type { ReactElement } from 'react';

import { useChangeClientBlock } from '../../hooks/queries/clients';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

interface BlockClientDialogProps {
  clientId: string;
  clientFirstName: string;
  isVisible: boolean;
  onClose(): void;
}

export function BlockClientDialog(props: BlockClientDialogProps): ReactElement {
  const { clientId, clientFirstName, isVisible, onClose } = props;
  const showToast = useToast();
  const block = useChangeClientBlock('blockClient', clientId);

  function handleConfirm(): void {
    block.mutate(undefined, {
      onSuccess: () => showToast(`${clientFirstName} is blocked. You can undo this in Clients.`),
      onSettled: onClose,
    });
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Block ${clientFirstName}?`}
      message="They won't be able to send you requests or messages, and we won't say why. Your upcoming sessions together are cancelled, without a flag on your record."
      confirmLabel="Block"
      isDestructive
      isLoading={block.isPending}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
