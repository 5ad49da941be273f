import type { ReactElement } from 'react';

import { InitialAvatar } from '../../components/InitialAvatar';
import { ListRow } from '../../components/ListRow';
import type { Ticket } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { STATUS_APPEARANCE } from '../../utils/bookingStatus';
import { formatDateTime } from '../../utils/zonedTime';

interface TicketBookingRowProps {
  ticket: Ticket;
  onOpen?(bookingId: string): void;
}

/** Renders nothing for a ticket without a booking. */
export function TicketBookingRow({ ticket, onOpen }: TicketBookingRowProps): ReactElement | null {
  const { booking, bookingId } = ticket;
  const timeZone = useTimeZone();
  if (!booking || !bookingId) {
    return null;
  }
  const statusLabel = STATUS_APPEARANCE[booking.status].label;
  return (
    <ListRow
      leading={<InitialAvatar id={booking.clientId} name={booking.clientFirstName} />}
      title={`Session with ${booking.clientFirstName}`}
      subtitle={`${formatDateTime(booking.startAt, timeZone)} · ${statusLabel}`}
      onPress={onOpen && (() => onOpen(bookingId))}
    />
  );
}
