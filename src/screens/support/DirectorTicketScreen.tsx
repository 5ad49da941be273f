import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { ArtistStatus } from '../../generated';
import type { ScreenProps } from '../../types/routes';

import { TicketArtistAvatar } from './TicketArtistAvatar';
import { TicketBookingRow } from './TicketBookingRow';
import { getArtistName } from './ticketText';
import { TicketView } from './TicketView';

const ARTIST_STATUS_LABELS: Record<ArtistStatus, string> = {
  draft: "Hasn't applied yet",
  applicant: 'Applicant',
  approved: 'Pro',
  rejected: 'Application rejected',
  suspended: 'Suspended',
};

export function DirectorTicketScreen({
  navigation,
  route,
}: ScreenProps<'DirectorTicket'>): ReactElement {
  return (
    <TicketView
      ticketId={route.params.ticketId}
      renderSummary={ticket => (
        <Card isList>
          <ListRow
            leading={<TicketArtistAvatar ticket={ticket} />}
            title={getArtistName(ticket)}
            subtitle={ARTIST_STATUS_LABELS[ticket.artistStatus]}
            onPress={() => navigation.navigate('Review', { artistId: ticket.artistId })}
          />
          <TicketBookingRow ticket={ticket} />
        </Card>
      )}
    />
  );
}
