import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { EmptyState } from '../../src/components/states/EmptyState';
import { QueryFallback } from '../../src/components/states/QueryFallback';
import { CardSkeleton } from '../../src/components/states/Skeleton';
import { Tag } from '../../src/components/Tag';
import { useServices } from '../../src/hooks/useServices';
import { STATUS_APPEARANCE } from '../../src/utils/bookingStatus';
import { formatDateTime, getSystemTimeZone } from '../../src/utils/zonedTime';

export function BookingList({ onOpen }: { onOpen(bookingId: string): void }): ReactElement {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['clientBookings'],
    queryFn: async () =>
      (await api.listClientBookings({ query: { sort: 'start_descending', limit: 100 } })).data
        .items,
    meta: { changedBy: ['booking'] },
  });

  if (!query.data) {
    return <QueryFallback query={query} skeleton={<CardSkeleton />} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="calendar-heart-outline"
        title="No sessions yet"
        message="Find an artist to book one."
      />
    );
  }
  return (
    <Card isList>
      {query.data.map(booking => (
        <ListRow
          key={booking.id}
          title={booking.artistDisplayName}
          subtitle={formatDateTime(booking.startAt, getSystemTimeZone())}
          trailing={<Tag {...STATUS_APPEARANCE[booking.status]} />}
          onPress={() => onOpen(booking.id)}
        />
      ))}
    </Card>
  );
}
