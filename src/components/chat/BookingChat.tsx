import type { ReactElement } from 'react';

import type { ArtistBooking, BookingStatus, ClientBooking } from '../../generated';
import {
  type ChatRoutes,
  useChat,
  useChatOutbox,
  useReadReceipt,
} from '../../hooks/queries/messages';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getDisplayStatus } from '../../utils/bookingStatus';
import { EmptyState } from '../states/EmptyState';

import { MessageThread } from './MessageThread';

const READ_ONLY_NOTICES: Partial<Record<BookingStatus, string>> = {
  declined: 'This request was declined, so the chat is read-only.',
  expired: 'This request expired, so the chat is read-only.',
  cancelled_artist: 'This session was cancelled, so the chat is read-only.',
  cancelled_client: 'This session was cancelled, so the chat is read-only.',
};
const DEFAULT_READ_ONLY_NOTICE = 'This chat is now read-only.';
// A longer name would wrap the composer's placeholder on a small phone.
const MAX_NAME_LENGTH_IN_PLACEHOLDER = 14;

interface BookingChatProps {
  booking: ArtistBooking | ClientBooking;
  routes: ChatRoutes;
  userId: string;
  otherPartyName: string;
  timeZone: string;
  /** Messages stay unread while the chat is not visible. */
  isVisible: boolean;
}

/** A booking's chat, for either party. */
export function BookingChat(props: BookingChatProps): ReactElement {
  const { booking, routes, userId, otherPartyName, timeZone, isVisible } = props;
  const query = useChat(routes, booking.id);
  const { messages, writableUntil } = query.data ?? {};
  const outbox = useChatOutbox(routes, booking.id, messages);
  const status = useCurrentTime(now => getDisplayStatus(booking, now));
  const isWritable = useCurrentTime(now => !!writableUntil && now < Date.parse(writableUntil));

  const isNameShort = otherPartyName.length <= MAX_NAME_LENGTH_IN_PLACEHOLDER;
  const lastIncomingId = messages?.find(message => message.senderId !== userId)?.id;
  const needsReceipt = isVisible && booking.unreadCount > 0;
  useReadReceipt(routes, booking.id, needsReceipt ? lastIncomingId : undefined);

  return (
    <MessageThread
      key={booking.id}
      threadId={booking.id}
      query={query}
      storedMessages={messages?.map(message => ({
        ...message,
        isOwn: message.senderId === userId,
      }))}
      outbox={outbox}
      otherPartyName={otherPartyName}
      composerLabel={isNameShort ? `Message ${otherPartyName}` : 'Write a message'}
      timeZone={timeZone}
      readOnlyNotice={
        isWritable ? undefined : (READ_ONLY_NOTICES[status] ?? DEFAULT_READ_ONLY_NOTICE)
      }
      emptyState={
        <EmptyState
          icon="message-text-outline"
          title={isWritable ? 'Say hello' : 'No messages'}
          message={isWritable ? `Ask a question or share a tip with ${otherPartyName}.` : undefined}
        />
      }
    />
  );
}
