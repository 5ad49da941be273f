import type { ReactElement } from 'react';

import { ArtistAvatar } from '../../components/artists/ArtistAvatar';
import type { Ticket } from '../../generated';

import { getArtistName } from './ticketText';

export function TicketArtistAvatar({ ticket }: { ticket: Ticket }): ReactElement {
  const { artistId: id, artistAvatarUrl: avatarUrl } = ticket;
  return <ArtistAvatar artist={{ id, avatarUrl, displayName: getArtistName(ticket) }} />;
}
