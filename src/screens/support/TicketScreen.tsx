import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useMe } from '../../hooks/queries/me';
import type { ScreenProps } from '../../types/routes';

import { TicketBookingRow } from './TicketBookingRow';
import { TicketView } from './TicketView';

export function TicketScreen({ navigation, route }: ScreenProps<'Ticket'>): ReactElement {
  // Booking detail is registered only for an approved artist.
  const canOpenBooking = useMe().status === 'approved';
  const openBooking = (bookingId: string): void =>
    navigation.navigate('BookingDetail', { bookingId });

  return (
    <TicketView
      ticketId={route.params.ticketId}
      renderSummary={ticket => (
        <>
          {ticket.booking && (
            <Card isList>
              <TicketBookingRow ticket={ticket} onOpen={canOpenBooking ? openBooking : undefined} />
            </Card>
          )}
          {ticket.status === 'open' && (
            <Notice icon="clock-outline" message="We have your message and will reply here." />
          )}
        </>
      )}
    />
  );
}
