import type { StackRoutes } from '../types/routes';
import type { NotificationTarget } from '../types/services/push';

type Route<Name extends keyof StackRoutes> = { name: Name; params: StackRoutes[Name] };

/** Returns null for a decision about the account, which the status's entry screen shows. */
export function resolveNotificationRoute({
  kind,
  subjectId,
}: NotificationTarget): Route<'BookingDetail' | 'Chat'> | Route<'Ticket'> | null {
  if (subjectId === null || kind.startsWith('application_') || kind.startsWith('account_')) {
    return null;
  }
  if (kind === 'ticket_answered') {
    return { name: 'Ticket', params: { ticketId: subjectId } };
  }
  const name = kind === 'message_received' ? 'Chat' : 'BookingDetail';
  return { name, params: { bookingId: subjectId } };
}
