import {
  type InfiniteData,
  type QueryKey,
  useMutation,
  useMutationState,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ChangedResource } from '../../generated';
import { createUniqueId } from '../../utils/uniqueId';
import { useServices } from '../useServices';

import type { Page } from './paging';

export interface OutgoingMessage {
  body: string;
  idempotencyKey: string;
}

export interface UnsentMessage extends OutgoingMessage {
  submittedAt: number;
  /** Null while the message is being sent. */
  error: Error | null;
}

export interface Outbox {
  /** Newest first. */
  unsentMessages: UnsentMessage[];
  sendMessage(body: string): void;
  /** Reuses the idempotency key, because the failed request may have reached the server. */
  retryMessage(message: OutgoingMessage): void;
  discardMessage(message: OutgoingMessage): void;
}

interface StoredMessage {
  id: string;
  idempotencyKey: string | null;
}

interface OutboxOptions<Message> {
  /** The key of the thread's paged query, whose items are newest first. */
  queryKey: QueryKey;
  storedMessages: Message[] | undefined;
  resource: ChangedResource;
  postMessage(message: OutgoingMessage): Promise<Message>;
}

function prependMessage<Message extends StoredMessage>(
  data: InfiniteData<Page<Message>>,
  message: Message,
): InfiniteData<Page<Message>> {
  if (data.pages.some(page => page.items.some(item => item.id === message.id))) {
    return data;
  }
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  return { ...data, pages };
}

/** Sends a thread's messages in order. Unsent ones live in the mutation cache, across screens. */
export function useOutbox<Message extends StoredMessage>(options: OutboxOptions<Message>): Outbox {
  const { queryKey, storedMessages = [], resource, postMessage } = options;
  const { queryClient } = useServices();
  const mutationCache = queryClient.getMutationCache();

  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: JSON.stringify(queryKey) },
    gcTime: Infinity,
    mutationFn: postMessage,
    onSuccess: message =>
      void queryClient.setQueryData<InfiniteData<Page<Message>>>(
        queryKey,
        data => data && prependMessage(data, message),
      ),
    meta: { changes: [resource], hasInlineError: true },
  });
  const submissions = useMutationState({
    filters: { mutationKey: queryKey },
    select: ({ state: { variables, status, error, submittedAt } }) => ({
      ...(variables as OutgoingMessage),
      status,
      error,
      submittedAt,
    }),
  });

  function isStored({ idempotencyKey }: OutgoingMessage): boolean {
    return storedMessages.some(message => message.idempotencyKey === idempotencyKey);
  }

  function removeSettledMutations(isMatch: (message: OutgoingMessage) => boolean): void {
    mutationCache
      .findAll({ mutationKey: queryKey })
      .filter(({ state }) => state.status === 'success' || state.status === 'error')
      .filter(({ state }) => isMatch(state.variables as OutgoingMessage))
      .forEach(mutation => mutationCache.remove(mutation));
  }

  function discardMessage({ idempotencyKey }: OutgoingMessage): void {
    removeSettledMutations(message => message.idempotencyKey === idempotencyKey);
  }

  useEffect(() => removeSettledMutations(isStored));

  return {
    unsentMessages: submissions
      .filter(submission => submission.status !== 'success' && !isStored(submission))
      .reverse(),
    sendMessage: body => mutate({ body, idempotencyKey: createUniqueId() }),
    retryMessage({ body, idempotencyKey }) {
      discardMessage({ body, idempotencyKey });
      mutate({ body, idempotencyKey });
    },
    discardMessage,
  };
}
