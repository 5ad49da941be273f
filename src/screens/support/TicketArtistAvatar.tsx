import type { ReactElement } from 'react';

import { getArtistName } from './ticketText';
import { ArtistAvatar } from '../../components/artists/ArtistAvatar';
import type { Ticket } from '../../generated';

export function TicketArtistAvatar({ ticket }: { ticket: Ticket }): ReactElement {
  const { artistId: id, artistAvatarUrl: avatarUrl } = ticket;
  return <ArtistAvatar artist={{ id, avatarUrl, displayName: getArtistName(ticket) }} />;
}
