import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { SearchField } from '../../components/form/SearchField';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { Column, Row } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { CardSkeleton } from '../../components/states/Skeleton';
import { GUTTER } from '../../config/layout';
import type { ClientSort } from '../../generated';
import { useClients } from '../../hooks/queries/clients';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

import { BlockedClientsButton } from './BlockedClientsButton';
import { ClientRow } from './ClientRow';

const SORT_OPTIONS = [
  { value: 'recent', label: 'Recent' },
  { value: 'name', label: 'Name' },
  { value: 'session_count', label: 'Sessions' },
] as const;

export function ClientsScreen(): ReactElement {
  const navigation = useNavigation();
  const [sort, setSort] = useState<ClientSort>('recent');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useClients(sort, search);
  // The previous result may stand in only for a result that is on its way, and only if it has rows.
  const isPlaceholderMisleading =
    query.isPlaceholderData && (query.isPaused || query.data?.length === 0);
  const clients = isPlaceholderMisleading ? undefined : query.data;
  const hasNoClients = clients?.length === 0 && search === '' && searchText === '';

  return (
    <Screen
      header={
        <TitleHeader title="Clients">
          <BlockedClientsButton />
        </TitleHeader>
      }
    >
      {!hasNoClients && (
        <Column gap={12} style={styles.controls}>
          <SearchField
            label="Search by name or label"
            value={searchText}
            onChangeText={setSearchText}
          />
          <Row>
            <Icon name="sort" size={20} color="caption" />
            <Column isFlexible>
              <ChipGroup label="Sort by" options={SORT_OPTIONS} value={sort} onChange={setSort} />
            </Column>
          </Row>
        </Column>
      )}
      <PagedList
        key={`${sort} ${search}`}
        query={query}
        items={clients}
        renderItem={({ item }) => <ClientRow client={item} />}
        skeleton={<CardSkeleton cardCount={6} />}
        emptyState={
          search === '' ? (
            <EmptyState
              icon="account-heart-outline"
              title="No clients yet"
              message="Everyone whose request you accept appears here. Open some hours so they can book you."
            >
              <Button
                label="Edit availability"
                onPress={() => navigation.navigate('Availability')}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="account-search-outline"
              tone="neutral"
              title="No matches"
              message={`No name or label contains “${search}”.`}
            >
              <Button
                label="Show all clients"
                variant="secondary"
                onPress={() => setSearchText('')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
