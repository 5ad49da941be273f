import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ChipGroup, type Option } from '../../components/Chip';
import { SearchField } from '../../components/form/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { CardSkeleton } from '../../components/states/Skeleton';
import { GUTTER } from '../../config/layout';
import type { RosterFilter } from '../../generated';
import { useRoster } from '../../hooks/queries/director';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

import { RosterCard } from './RosterCard';

const FILTER_OPTIONS: Option<RosterFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'flagged', label: 'Flagged' },
  { value: 'suspended', label: 'Suspended' },
];

const EMPTY_STATES: Record<RosterFilter | 'search', ComponentProps<typeof EmptyState>> = {
  all: {
    icon: 'account-star-outline',
    title: 'No pros yet',
    message: 'Artists appear here once you approve them.',
  },
  flagged: {
    icon: 'flag-checkered',
    title: 'No flags to review',
    message: 'Late cancellations and no-shows appear here.',
  },
  suspended: {
    icon: 'account-check-outline',
    title: 'No one is suspended',
    message: 'Every pro is listed to clients.',
  },
  search: {
    icon: 'magnify',
    title: 'No pros match',
    message: 'Try another name or e-mail address.',
  },
};

export function ProsScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');
  const search = useDebouncedValue(searchText.trim());
  const query = useRoster(search, filter);
  // Offline, the previous result would stay on screen under the wrong search or filter.
  const artists = query.isPlaceholderData && query.isPaused ? undefined : query.data;

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Screen header={<TitleHeader title="Pros" />}>
      <Column gap={12} style={styles.filters}>
        <SearchField
          label="Search name or e-mail"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </Column>
      <PagedList
        key={`${filter} ${search}`}
        query={query}
        items={artists}
        renderItem={({ item }) => <RosterCard artist={item} />}
        skeleton={<CardSkeleton cardCount={6} />}
        emptyState={
          <EmptyState {...EMPTY_STATES[search ? 'search' : filter]}>
            {search || filter !== 'all' ? (
              <Button label="Show all pros" variant="secondary" onPress={clearFilters} />
            ) : (
              <Button
                label="Open the queue"
                onPress={() => navigation.navigate('DirectorTabs', { screen: 'Queue' })}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
