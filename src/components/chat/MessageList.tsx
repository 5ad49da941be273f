import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { colors } from '../../config/colors';
import { GUTTER } from '../../config/layout';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getCalendarDay } from '../../utils/zonedTime';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';

import { formatSeparator, type ThreadMessage } from './threadMessage';

// A new message scrolls into view only when the list is within this distance of its end.
const VISIBLE_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  query: UseInfiniteQueryResult<unknown>;
  /** Newest first. */
  messages: ThreadMessage[];
  timeZone: string;
  /** Shown above the oldest message. With it, a short thread starts at the top of the list. */
  header?: ReactNode;
  renderMessage(message: ThreadMessage): ReactNode;
  ref: Ref<FlatList<ThreadMessage>>;
}

/** An inverted list that loads older messages as the user scrolls up. */
export function MessageList(props: MessageListProps): ReactElement {
  const { query, messages, timeZone, header, renderMessage, ref } = props;
  const today = useCurrentTime(now => getCalendarDay(now, timeZone));

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlatList
      ref={ref}
      inverted
      aria-label="Messages"
      data={messages}
      keyExtractor={message => message.id}
      initialNumToRender={20}
      renderItem={({ item, index }) => {
        const separator = formatSeparator(item, messages[index + 1], today, timeZone);
        return (
          <View style={[styles.row, item.isOwn && styles.ownRow]}>
            {separator ? (
              <AppText variant="caption" style={styles.separator}>
                {separator}
              </AppText>
            ) : null}
            {renderMessage(item)}
          </View>
        );
      }}
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      nestedScrollEnabled
      contentContainerStyle={[styles.content, Boolean(header) && styles.topAligned]}
      ListFooterComponent={
        <>
          {!query.hasNextPage && header}
          {query.isFetchingNextPage && (
            <ActivityIndicator color={colors.accent} style={styles.spinner} />
          )}
          {query.hasNextPage && !query.isFetchingNextPage && (
            <TextButton
              label={
                query.isFetchNextPageError ? "Couldn't load more. Retry" : 'Show older messages'
              }
              onPress={query.fetchNextPage}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  topAligned: { flexGrow: 1, justifyContent: 'flex-end' },
  row: { alignItems: 'flex-start', gap: 4, paddingVertical: 4 },
  ownRow: { alignItems: 'flex-end' },
  separator: { alignSelf: 'center', paddingTop: 8, paddingBottom: 4 },
  spinner: { padding: GUTTER },
});
