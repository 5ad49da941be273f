import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { tones } from '../../config/colors';
import type { Ticket } from '../../generated';
import { useMe } from '../../hooks/queries/me';

import { CloseTicketButton } from './CloseTicketButton';
import { CATEGORY_APPEARANCE, getArtistName, TICKET_STATUS_APPEARANCE } from './ticketText';

export function TicketHeader({ ticket }: { ticket: Ticket | undefined }): ReactElement {
  const isDirector = useMe().role === 'director';
  if (!ticket) {
    return <NavigationHeader title="Ticket" />;
  }
  const status = TICKET_STATUS_APPEARANCE[ticket.status];
  return (
    <NavigationHeader action={<CloseTicketButton ticket={ticket} />}>
      <AppText variant="bodyStrong" role="heading" numberOfLines={1}>
        {CATEGORY_APPEARANCE[ticket.category].label}
      </AppText>
      <AppText variant="caption" numberOfLines={1} aria-live="polite">
        <AppText variant="caption" color={tones[status.tone].foreground}>
          {status.label}
        </AppText>
        {isDirector && ` · ${getArtistName(ticket)}`}
      </AppText>
    </NavigationHeader>
  );
}
