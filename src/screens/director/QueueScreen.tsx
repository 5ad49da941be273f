import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { CardSkeleton } from '../../components/states/Skeleton';
import { Tag } from '../../components/Tag';
import { useApplicationQueue } from '../../hooks/queries/director';

import { QueueCard } from './QueueCard';

export function QueueScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useApplicationQueue();
  const loadedCount = query.data?.length ?? 0;

  return (
    <Screen
      hasGlow
      header={
        <TitleHeader title="Queue">
          {loadedCount > 0 && (
            <Tag tone="accent" label={`${loadedCount}${query.hasNextPage ? '+' : ''} waiting`} />
          )}
        </TitleHeader>
      }
    >
      <PagedList
        query={query}
        items={query.data}
        renderItem={({ item }) => <QueueCard application={item} />}
        skeleton={<CardSkeleton cardCount={3} bodyHeight={124} />}
        emptyState={
          <EmptyState
            icon="check-all"
            title="You're all caught up"
            message="New applications appear here as they arrive, oldest first."
          >
            <Button
              label="See your pros"
              variant="secondary"
              onPress={() => navigation.navigate('DirectorTabs', { screen: 'Pros' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
