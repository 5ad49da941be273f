import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type FlatList, ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { GUTTER } from '../../config/layout';
import type { Outbox } from '../../hooks/queries/outbox';
import { Notice } from '../Notice';
import { Column } from '../Stack';
import { QueryFallback } from '../states/QueryFallback';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

import { Composer } from './Composer';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageBubble } from './MessageBubble';
import { MessageList } from './MessageList';
import { buildUnsentThreadMessage, type ThreadMessage } from './threadMessage';
import { useMessageDraft } from './useMessageDraft';

interface MessageThreadProps {
  /** Identifies the saved draft. */
  threadId: string;
  query: UseInfiniteQueryResult<unknown>;
  /** Newest first. Undefined until the first page has loaded. */
  storedMessages: ThreadMessage[] | undefined;
  outbox: Outbox;
  otherPartyName: string;
  composerLabel: string;
  timeZone: string;
  /** Replaces the composer. */
  readOnlyNotice?: string;
  emptyState?: ReactNode;
  /** Shown above the oldest message. */
  header?: ReactNode;
}

/** The messages and the composer of a chat or a support ticket. It fills its parent. */
export function MessageThread(props: MessageThreadProps): ReactElement {
  const { query, storedMessages, outbox, readOnlyNotice } = props;
  const [draft, setDraft] = useMessageDraft(props.threadId);
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const inputRef = useRef<TextInput>(null);

  function sendDraft(): void {
    outbox.sendMessage(draft.trim());
    setDraft('');
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function editMessage(body: string): void {
    setDraft(draft.trim() === '' || draft === body ? body : `${draft}\n${body}`);
    inputRef.current?.focus();
  }

  if (!storedMessages) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      </ScrollView>
    );
  }
  const messages = [...outbox.unsentMessages.map(buildUnsentThreadMessage), ...storedMessages];
  return (
    <Column isFlexible>
      {messages.length === 0 ? (
        <ScrollView contentContainerStyle={styles.placeholder}>{props.emptyState}</ScrollView>
      ) : (
        <MessageList
          ref={listRef}
          query={query}
          messages={messages}
          timeZone={props.timeZone}
          header={props.header}
          renderMessage={message => (
            <>
              <MessageBubble message={message} senderName={props.otherPartyName} />
              {message.attachment}
              <DeliveryStatus
                message={message}
                outbox={outbox}
                isWritable={!readOnlyNotice}
                onEdit={editMessage}
              />
            </>
          )}
        />
      )}
      <View style={styles.footer}>
        {readOnlyNotice ? (
          <Notice icon="lock-outline" message={readOnlyNotice} />
        ) : (
          <Composer
            inputRef={inputRef}
            label={props.composerLabel}
            value={draft}
            onChangeText={setDraft}
            onSend={sendDraft}
          />
        )}
      </View>
    </Column>
  );
}

function ThreadSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={64} radius={20} />
      <View style={styles.ownSkeleton}>
        <SkeletonBlock width="60%" height={64} radius={20} />
      </View>
      <SkeletonBlock width="50%" height={42} radius={20} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 },
  ownSkeleton: { alignItems: 'flex-end' },
});
