import type { IconName } from '../../components/Icon';
import type { Tone } from '../../config/colors';
import type { Ticket, TicketBooking, TicketCategory, TicketStatus } from '../../generated';
import { formatDateTime } from '../../utils/zonedTime';

export const CATEGORY_APPEARANCE: Record<TicketCategory, { label: string; icon: IconName }> = {
  app_problem: { label: 'App problem', icon: 'cellphone-cog' },
  session_problem: { label: 'Session problem', icon: 'video-outline' },
  payment: { label: 'Payment', icon: 'credit-card-outline' },
  other: { label: 'Other', icon: 'help-circle-outline' },
};

export const TICKET_STATUS_APPEARANCE: Record<TicketStatus, { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

/** An artist who has not saved her profile has no name yet. */
export function getArtistName(ticket: Ticket): string {
  return ticket.artistDisplayName || ticket.artistEmail;
}

/** Formats as "Priya · Tue 12 Jan, 2:00 PM". */
export function formatBooking(booking: TicketBooking, timeZone: string): string {
  return `${booking.clientFirstName} · ${formatDateTime(booking.startAt, timeZone)}`;
}
