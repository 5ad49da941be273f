import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/Chip';
import { InitialAvatar } from '../../components/InitialAvatar';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/states/QueryFallback';
import { CardSkeleton } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useBookings } from '../../hooks/queries/bookings';
import { useTimeZone } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { STATUS_APPEARANCE } from '../../utils/bookingStatus';
import { shiftDay } from '../../utils/calendarDay';
import { formatDateTime, getDayStart } from '../../utils/zonedTime';

const PAGE_SIZE = 10;
const PERIOD_OPTIONS = [
  { value: false, label: 'Today and earlier' },
  { value: true, label: 'Later' },
];

/** Lists bookings outward from today, a page at a time. */
export function BookingPicker({ onPick }: { onPick(bookingId: string): void }): ReactElement {
  const timeZone = useTimeZone();
  const tomorrowStart = getDayStart(shiftDay(useToday(), 1), timeZone);
  const [isLater, setIsLater] = useState(false);
  const query = useBookings(
    isLater
      ? { from: tomorrowStart, sort: 'start', limit: PAGE_SIZE }
      : { to: tomorrowStart, sort: 'start_descending', limit: PAGE_SIZE },
  );

  return (
    <>
      <ChipGroup label="Period" options={PERIOD_OPTIONS} value={isLater} onChange={setIsLater} />
      {!query.data && <QueryFallback query={query} skeleton={<CardSkeleton cardCount={3} />} />}
      {query.data?.length === 0 && <AppText color="secondary">No sessions in this period.</AppText>}
      <View>
        {query.data?.map(({ id, clientId, clientFirstName, startAt, status }) => (
          <ListRow
            key={id}
            leading={<InitialAvatar id={clientId} name={clientFirstName} size={40} />}
            title={clientFirstName}
            subtitle={`${formatDateTime(startAt, timeZone)} · ${STATUS_APPEARANCE[status].label}`}
            trailing={null}
            onPress={() => onPick(id)}
          />
        ))}
        {query.hasNextPage && (
          <TextButton
            label="Show more"
            isDisabled={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </View>
    </>
  );
}
