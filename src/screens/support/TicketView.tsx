import type { ReactElement, ReactNode } from 'react';

import { MessageThread } from '../../components/chat/MessageThread';
import { ThreadKeyboardView } from '../../components/chat/ThreadKeyboardView';
import type { ThreadMessage } from '../../components/chat/threadMessage';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/Stack';
import { QueryContent } from '../../components/states/QueryContent';
import type { Ticket, TicketReply } from '../../generated';
import { useMe } from '../../hooks/queries/me';
import { useTicket, useTicketOutbox, useTicketReplies } from '../../hooks/queries/tickets';

import { TicketHeader } from './TicketHeader';
import { TicketScreenshot } from './TicketScreenshot';
import { getArtistName } from './ticketText';

interface TicketViewProps {
  ticketId: string;
  /** Shown above the thread. */
  renderSummary(ticket: Ticket): ReactNode;
}

/** A ticket's screen, for its artist or a director. */
export function TicketView({ ticketId, renderSummary }: TicketViewProps): ReactElement {
  const { role, timeZone } = useMe();
  const isDirector = role === 'director';
  const ticketQuery = useTicket(ticketId);
  const replyQuery = useTicketReplies(ticketId);
  const outbox = useTicketOutbox(ticketId, replyQuery.data);

  /** The description is the thread's first message, shown once the oldest reply has loaded. */
  function listMessages(ticket: Ticket, replies: TicketReply[]): ThreadMessage[] {
    const messages = replies.map(reply => ({
      ...reply,
      isOwn: reply.isFromDirector === isDirector,
    }));
    const description = {
      id: ticket.id,
      body: ticket.description,
      sentAt: ticket.createdAt,
      isOwn: !isDirector,
      attachment: ticket.screenshot && <TicketScreenshot screenshot={ticket.screenshot} />,
    };
    return replyQuery.hasNextPage ? messages : [...messages, description];
  }

  return (
    <Screen header={<TicketHeader ticket={ticketQuery.data} />}>
      <QueryContent query={ticketQuery}>
        {ticket => (
          <ThreadKeyboardView>
            <MessageThread
              key={ticketId}
              threadId={ticketId}
              query={replyQuery}
              storedMessages={replyQuery.data && listMessages(ticket, replyQuery.data)}
              outbox={outbox}
              otherPartyName={isDirector ? getArtistName(ticket) : 'Support'}
              composerLabel="Write a reply"
              timeZone={timeZone}
              readOnlyNotice={ticket.status === 'closed' ? 'This ticket is closed.' : undefined}
              header={<Column gap={8}>{renderSummary(ticket)}</Column>}
            />
          </ThreadKeyboardView>
        )}
      </QueryContent>
    </Screen>
  );
}
