import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BookingBrief } from '../../components/bookings/BookingBrief';
import { JoinButton } from '../../components/bookings/JoinButton';
import { Card } from '../../components/Card';
import { SensitivitiesNotice } from '../../components/clients/SensitivitiesNotice';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { SessionNoteSection } from '../../components/notes/SessionNoteSection';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/states/QueryContent';
import type { ArtistBooking } from '../../generated';
import { useBooking } from '../../hooks/queries/bookings';
import { useTimeZone } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ScreenProps } from '../../types/routes';
import { describeOutcome } from '../../utils/bookingOutcome';
import { getDisplayStatus, getRoomState } from '../../utils/bookingStatus';
import { formatTime } from '../../utils/zonedTime';

import { BookingSummary } from './BookingSummary';
import { describeClash } from './bookingText';
import { CancelBookingRow } from './CancelBookingRow';
import { RequestActions } from './RequestActions';

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  const chatButton = query.data && (
    <IconButton
      icon="message-text-outline"
      label="Chat"
      unreadCount={query.data.unreadCount}
      onPress={() => navigation.navigate('Chat', route.params)}
    />
  );
  return (
    <Screen hasGlow header={<NavigationHeader action={chatButton} />}>
      <QueryContent query={query}>
        {booking => <BookingContent booking={booking} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

interface BookingContentProps {
  booking: ArtistBooking;
  onRefresh(): Promise<unknown>;
}

function BookingContent({ booking, onRefresh }: BookingContentProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const status = useCurrentTime(now => getDisplayStatus(booking, now));
  const roomState = useCurrentTime(now => getRoomState(booking, now));
  const hasStarted = useCurrentTime(now => now >= Date.parse(booking.startAt));
  const outcome = describeOutcome(booking, status);

  const joinFooter = roomState !== 'closed' && (
    <>
      {roomState === 'upcoming' && (
        <AppText variant="caption" isCentered>
          Join opens 5 minutes before the start, at {formatTime(booking.roomOpensAt, timeZone)}
        </AppText>
      )}
      <JoinButton booking={booking} icon="video" />
    </>
  );

  return (
    <ScrollContent
      onRefresh={onRefresh}
      footer={status === 'requested' ? <RequestActions booking={booking} /> : joinFooter}
    >
      <BookingSummary booking={booking} />
      {outcome && <Notice {...outcome} />}
      {status === 'requested' && booking.clash && (
        <Notice tone="warning" message={describeClash(booking.clash)} />
      )}
      {booking.isOwnClient && <SensitivitiesNotice clientId={booking.clientId} />}
      <BookingBrief booking={booking} />
      {booking.confirmedAt && <SessionNoteSection booking={booking} />}
      <Card isList>
        {booking.isOwnClient && (
          <ListRow
            icon="account-heart-outline"
            title="Client record"
            onPress={() => navigation.navigate('ClientDetail', { clientId: booking.clientId })}
          />
        )}
        <ListRow
          icon="flag-outline"
          title="Report a problem"
          onPress={() => navigation.navigate('NewTicket', { bookingId: booking.id })}
        />
        {roomState !== 'closed' && !hasStarted && <CancelBookingRow booking={booking} />}
      </Card>
    </ScrollContent>
  );
}
