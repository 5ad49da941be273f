import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../config/colors';
import { GUTTER } from '../../config/layout';
import type { PagedQuery } from '../../hooks/queries/paging';
import { useScrollBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { QueryFallback } from '../states/QueryFallback';
import { TextButton } from '../TextButton';

import { ListCell } from './ListCell';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'getItemType' | 'extraData'
> {
  query: PagedQuery<unknown>;
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/**
 * A virtualized list with paging, pull to refresh, and the loading, error and empty states.
 * Rows are recycled, so a row that holds state needs a `key`.
 */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  skeleton,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useScrollBottomInset();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(query.refetch)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom }}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator color={colors.accent} style={styles.spinner} />
          )}
          {query.isFetchNextPageError && !query.isFetching && (
            <TextButton label="Couldn't load more. Retry" onPress={query.fetchNextPage} />
          )}
        </>
      }
      {...listProps}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: 10 },
  spinner: { padding: GUTTER },
});
