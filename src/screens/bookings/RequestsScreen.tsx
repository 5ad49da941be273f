import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { CardSkeleton } from '../../components/states/Skeleton';
import { useBookings, usePendingRequests } from '../../hooks/queries/bookings';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { DAY_MS } from '../../utils/duration';

import { RequestCard } from './RequestCard';

const EXPIRED_VISIBILITY_MS = 7 * DAY_MS;

export function RequestsScreen(): ReactElement {
  const navigation = useNavigation();
  const pendingQuery = usePendingRequests();
  const expiredQuery = useBookings({ status: ['expired'], sort: 'start_descending', limit: 10 });
  const expiryCutoff = useCurrentTime(now => now - (now % DAY_MS) - EXPIRED_VISIBILITY_MS);

  const expired = (expiredQuery.data ?? []).filter(
    booking => Date.parse(booking.expiresAt) > expiryCutoff,
  );
  // The two lists are fetched separately, so a request can briefly be in both.
  const pending = pendingQuery.data?.filter(
    booking => booking.status === 'requested' && !expired.some(({ id }) => id === booking.id),
  );

  return (
    <Screen header={<TitleHeader title="Requests" />}>
      <PagedList
        query={pendingQuery}
        items={pending && [...pending, ...expired]}
        renderItem={({ item }) => (
          <Column gap={12}>
            {item === expired[0] && <SectionHeader title="Recently expired" />}
            <RequestCard key={item.id} booking={item} />
          </Column>
        )}
        skeleton={<CardSkeleton cardCount={3} bodyHeight={110} />}
        emptyState={
          <EmptyState
            icon="inbox-arrow-down-outline"
            title="You're all caught up"
            message="No requests yet — keep your availability up to date"
          >
            <Button label="Edit availability" onPress={() => navigation.navigate('Availability')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
