import { type ReactElement, useState } from 'react';

import { BookingStatusTag } from '../../components/bookings/BookingStatusTag';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useBookings } from '../../hooks/queries/bookings';
import { useTimeZone } from '../../hooks/queries/me';
import { shiftDay } from '../../utils/calendarDay';
import { formatDateTime, getDayStart } from '../../utils/zonedTime';

import type { DayRange } from './dateExceptions';

const PREVIEW_COUNT = 2;

/** The sessions and requests on `days`, which an exception leaves in place. */
export function AffectedBookings({ days }: { days: DayRange }): ReactElement | null {
  const timeZone = useTimeZone();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useBookings({
    status: ['requested', 'confirmed', 'in_progress'],
    from: getDayStart(days.firstDay, timeZone),
    to: getDayStart(shiftDay(days.lastDay, 1), timeZone),
    limit: 100,
  });

  if (!query.data && query.isError) {
    return <TextButton label="Couldn't check for bookings. Retry" onPress={query.refetch} />;
  }
  if (!query.data?.length) {
    return null;
  }
  const bookings = isExpanded ? query.data : query.data.slice(0, PREVIEW_COUNT);
  return (
    <>
      <Notice
        tone="warning"
        message="Nothing is cancelled. If you can't make one of these, cancel or decline it yourself."
      />
      <Card isList>
        {bookings.map(booking => (
          <ListRow
            key={booking.id}
            title={booking.clientFirstName}
            subtitle={formatDateTime(booking.startAt, timeZone)}
            trailing={<BookingStatusTag booking={booking} />}
          />
        ))}
        {bookings.length < query.data.length && (
          <TextButton label={`Show all ${query.data.length}`} onPress={() => setIsExpanded(true)} />
        )}
        {isExpanded && query.hasNextPage && (
          <TextButton label="Show more" onPress={query.fetchNextPage} />
        )}
      </Card>
    </>
  );
}
