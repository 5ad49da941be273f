import type { ReactElement } from 'react';

import type { ArtistBooking } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { ARTIST_CHAT_ROUTES } from '../../hooks/queries/messages';

import { BookingChat } from './BookingChat';

interface ChatThreadProps {
  booking: ArtistBooking;
  /** Messages stay unread while this is false. */
  isVisible?: boolean;
}

/** The artist's side of a booking's chat. It fills its parent, which adds the bottom inset. */
export function ChatThread({ booking, isVisible = true }: ChatThreadProps): ReactElement {
  return (
    <BookingChat
      booking={booking}
      routes={ARTIST_CHAT_ROUTES}
      userId={booking.artistId}
      otherPartyName={booking.clientFirstName}
      timeZone={useTimeZone()}
      isVisible={isVisible}
    />
  );
}
