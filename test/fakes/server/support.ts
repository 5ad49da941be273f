import { randomUUID } from 'node:crypto';

import type {
  Ticket,
  TicketPage,
  TicketReply,
  TicketReplyPage,
  UploadedScreenshot,
} from '../../../src/generated';

import { buildPortfolioItem } from './artistFixtures';
import { findBooking } from './bookings';
import { database, defineState } from './database';
import { buildError, buildPage, defineRoute } from './routing';

/** Both lists are newest first. */
export const supportState = defineState(() => ({
  tickets: [] as Ticket[],
  replies: [] as (TicketReply & { ticketId: string })[],
}));

export function addTicket(fields: Partial<Ticket> = {}) {
  const ticket: Ticket = {
    id: randomUUID(),
    artistId: database.me.id,
    artistDisplayName: 'Amara Okafor',
    artistEmail: 'amara@example.com',
    artistStatus: 'approved',
    artistAvatarUrl: null,
    category: 'app_problem',
    description: 'The timer froze.',
    status: 'open',
    bookingId: null,
    booking: fields.bookingId ? findBooking(fields.bookingId) : null,
    screenshot: null,
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    ...fields,
  };
  supportState.tickets.unshift(ticket);
  return ticket;
}

export function addReply(ticket: Ticket, body: string, isFromDirector = true, idempotencyKey: string | null = null) {
  const reply = { id: randomUUID(), ticketId: ticket.id, body, isFromDirector, idempotencyKey, sentAt: new Date().toISOString() };
  supportState.replies.unshift(reply);
  ticket.status = isFromDirector ? 'answered' : 'open';
  return reply;
}

function findTicket(ticketId: string | undefined) {
  const ticket = supportState.tickets.find(({ id }) => id === ticketId);
  if (!ticket) {
    throw buildError(404, 'not_found', "We couldn't find that ticket.");
  }
  return ticket;
}

function defineTicketRoutes(basePath: string, isDirector: boolean) {
  return [
    defineRoute<TicketPage>('get', basePath, ({ query }) =>
      buildPage(supportState.tickets.filter(({ status }) => !isDirector || status === query.get('status'))),
    ),
    defineRoute<Ticket>('get', `${basePath}/:id`, ({ params }) => findTicket(params.id)),
    defineRoute<TicketReplyPage>('get', `${basePath}/:id/replies`, ({ params }) =>
      buildPage(supportState.replies.filter(({ ticketId }) => ticketId === params.id)),
    ),
    defineRoute<TicketReply>('post', `${basePath}/:id/replies`, ({ params, body, headers }) => {
      const ticket = findTicket(params.id);
      return ticket.status === 'closed'
        ? buildError(409, 'ticket_closed', 'This ticket is closed.')
        : addReply(ticket, body.body, isDirector, headers.get('Idempotency-Key'));
    }),
    defineRoute<Ticket>('post', `${basePath}/:id/close`, ({ params }) =>
      Object.assign(findTicket(params.id), { status: 'closed' }),
    ),
  ];
}

export const supportHandlers = [
  defineRoute<Ticket>('post', '/tickets', ({ body: { screenshotId, ...fields } }) =>
    addTicket({ ...fields, screenshot: screenshotId ? buildPortfolioItem(screenshotId) : null }),
  ),
  defineRoute<UploadedScreenshot>('post', '/tickets/screenshots', () => buildPortfolioItem('screenshot-1')),
  ...defineTicketRoutes('/tickets', false),
  ...defineTicketRoutes('/director/tickets', true),
];
