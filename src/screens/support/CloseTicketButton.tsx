import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { TextButton } from '../../components/TextButton';
import type { Ticket } from '../../generated';
import { useCloseTicket } from '../../hooks/queries/tickets';
import { useIsOnline } from '../../hooks/useIsOnline';

export function CloseTicketButton({ ticket }: { ticket: Ticket }): ReactElement {
  const isOnline = useIsOnline();
  const closeTicket = useCloseTicket(ticket.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {ticket.status !== 'closed' && (
        <TextButton
          label="Close ticket"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title="Close this ticket?"
        message="It stays readable, but no one can reply to it."
        confirmLabel="Yes, close it"
        cancelLabel="Keep it open"
        isLoading={closeTicket.isPending}
        onConfirm={() => closeTicket.mutate(undefined, { onSettled: () => setIsConfirming(false) })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
