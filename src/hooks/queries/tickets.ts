import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import type { Ticket, TicketReply, TicketRequest, TicketStatus } from '../../generated';
import type { QueryMeta } from '../../types/queryMeta';
import { createUniqueId } from '../../utils/uniqueId';
import { useServices } from '../useServices';

import { useMe } from './me';
import { type Outbox, useOutbox } from './outbox';
import { getPagingOptions, type PagedQuery } from './paging';

const ticketKeys = {
  ownList: ['tickets', 'list'],
  inbox: (status: TicketStatus) => ['tickets', 'inbox', status],
  detail: (ticketId: string) => ['tickets', 'detail', ticketId],
  replies: (ticketId: string) => ['tickets', 'replies', ticketId],
};

/** The API methods through which each role reaches one ticket. */
const TICKET_ROUTES = {
  artist: {
    get: 'getTicket',
    listReplies: 'listTicketReplies',
    reply: 'replyToTicket',
    close: 'closeTicket',
  },
  director: {
    get: 'getDirectorTicket',
    listReplies: 'listDirectorTicketReplies',
    reply: 'answerTicket',
    close: 'closeDirectorTicket',
  },
} as const;

/** A director's tickets hold other users' addresses, so only an artist's own are persisted. */
function useQueryMeta(): QueryMeta {
  return { changedBy: ['ticket'], isPersisted: useMe().role === 'artist' };
}

export function useOwnTickets(): PagedQuery<Ticket> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...getPagingOptions<Ticket>(),
    queryKey: ticketKeys.ownList,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listTickets({ query: { cursor }, signal })).data,
    meta: useQueryMeta(),
  });
}

export function useTicketInbox(status: TicketStatus): PagedQuery<Ticket> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...getPagingOptions<Ticket>(),
    queryKey: ticketKeys.inbox(status),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.listDirectorTickets({ query: { status, cursor }, signal })).data,
    meta: useQueryMeta(),
  });
}

export function useTicket(ticketId: string): UseQueryResult<Ticket> {
  const { api } = useServices();
  const routes = TICKET_ROUTES[useMe().role];
  return useQuery({
    queryKey: ticketKeys.detail(ticketId),
    queryFn: async ({ signal }) =>
      (await api[routes.get]({ path: { ticket_id: ticketId }, signal })).data,
    meta: useQueryMeta(),
  });
}

/** Newest first. */
export function useTicketReplies(ticketId: string): PagedQuery<TicketReply> {
  const { api } = useServices();
  const routes = TICKET_ROUTES[useMe().role];
  const path = { ticket_id: ticketId };
  return useInfiniteQuery({
    ...getPagingOptions<TicketReply>(),
    queryKey: ticketKeys.replies(ticketId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api[routes.listReplies]({ path, query: { cursor }, signal })).data,
    meta: useQueryMeta(),
  });
}

export function useTicketOutbox(ticketId: string, replies: TicketReply[] | undefined): Outbox {
  const { api } = useServices();
  const routes = TICKET_ROUTES[useMe().role];
  return useOutbox({
    queryKey: ticketKeys.replies(ticketId),
    storedMessages: replies,
    resource: 'ticket',
    async postMessage({ body, idempotencyKey }) {
      const response = await api[routes.reply]({
        path: { ticket_id: ticketId },
        headers: { 'Idempotency-Key': idempotencyKey },
        body: { body },
      });
      return response.data;
    },
  });
}

/** Sending the same request again reuses its idempotency key; an edited request gets a new one. */
export function useCreateTicket(): UseMutationResult<Ticket, Error, TicketRequest> {
  const { api } = useServices();
  const lastAttemptRef = useRef({ json: '', idempotencyKey: '' });
  return useMutation({
    async mutationFn(body: TicketRequest) {
      const json = JSON.stringify(body);
      if (json !== lastAttemptRef.current.json) {
        lastAttemptRef.current = { json, idempotencyKey: createUniqueId() };
      }
      const headers = { 'Idempotency-Key': lastAttemptRef.current.idempotencyKey };
      return (await api.createTicket({ body, headers })).data;
    },
    meta: { changes: ['ticket'], hasInlineError: true },
  });
}

export function useCloseTicket(ticketId: string): UseMutationResult<Ticket, Error, void> {
  const { api, queryClient } = useServices();
  const routes = TICKET_ROUTES[useMe().role];
  return useMutation({
    mutationFn: async () => (await api[routes.close]({ path: { ticket_id: ticketId } })).data,
    onSuccess: ticket => void queryClient.setQueryData(ticketKeys.detail(ticketId), ticket),
    meta: { changes: ['ticket'] },
  });
}
