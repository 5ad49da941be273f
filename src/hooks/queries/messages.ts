import {
  focusManager,
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { ChatMessage, ChatMessagePage } from '../../generated';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

import { type Outbox, useOutbox } from './outbox';
import { getPagingOptions } from './paging';

const PAGE_SIZE = 30;

/** The API methods through which one party reaches a booking's chat. */
export interface ChatRoutes {
  list: 'listMessages' | 'listClientMessages';
  send: 'sendMessage' | 'sendClientMessage';
  markRead: 'markMessagesRead' | 'markClientMessagesRead';
}

export const ARTIST_CHAT_ROUTES: ChatRoutes = {
  list: 'listMessages',
  send: 'sendMessage',
  markRead: 'markMessagesRead',
};

export interface Chat {
  /** Newest first. */
  messages: ChatMessage[];
  writableUntil: string | null;
}

function getMessagesKey(bookingId: string): string[] {
  return ['messages', bookingId];
}

function selectChat({ pages }: InfiniteData<ChatMessagePage>): Chat {
  return {
    messages: pages.flatMap(page => page.items),
    writableUntil: pages[0]?.writableUntil ?? null,
  };
}

export function useChat(routes: ChatRoutes, bookingId: string): UseInfiniteQueryResult<Chat> {
  const { api } = useServices();
  const path = { booking_id: bookingId };
  return useInfiniteQuery({
    ...getPagingOptions<ChatMessage>(),
    queryKey: getMessagesKey(bookingId),
    queryFn: async ({ pageParam: cursor, signal }): Promise<ChatMessagePage> =>
      (await api[routes.list]({ path, query: { cursor, limit: PAGE_SIZE }, signal })).data,
    select: selectChat,
    meta: { changedBy: ['messages', 'booking'], isPersisted: true },
  });
}

export function useChatOutbox(
  routes: ChatRoutes,
  bookingId: string,
  storedMessages: ChatMessage[] | undefined,
): Outbox {
  const { api } = useServices();
  return useOutbox({
    queryKey: getMessagesKey(bookingId),
    storedMessages,
    resource: 'messages',
    async postMessage({ body, idempotencyKey }) {
      const response = await api[routes.send]({
        path: { booking_id: bookingId },
        headers: { 'Idempotency-Key': idempotencyKey },
        body: { body },
      });
      return response.data;
    },
  });
}

/** Marks the chat read up to `lastMessageId`, once the app is online and in the foreground. */
export function useReadReceipt(
  routes: ChatRoutes,
  bookingId: string,
  lastMessageId: string | undefined,
): void {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate } = useMutation({
    mutationFn: (messageId: string) =>
      api[routes.markRead]({ path: { booking_id: bookingId }, body: { lastMessageId: messageId } }),
    // A failure leaves the unread count in place, which needs no toast.
    meta: { changes: ['messages'], hasInlineError: true },
  });

  useEffect(() => {
    if (lastMessageId && isOnline && isForeground) {
      mutate(lastMessageId);
    }
  }, [lastMessageId, isOnline, isForeground, mutate]);
}
