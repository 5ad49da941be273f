import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BookingStatusTag } from '../../components/bookings/BookingStatusTag';
import { Card } from '../../components/Card';
import { InitialAvatar } from '../../components/InitialAvatar';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import type { ArtistBooking } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { formatMoney } from '../../utils/money';
import {
  formatDate,
  formatDateTime,
  formatTimeRange,
  formatTimeZone,
  isSupportedTimeZone,
} from '../../utils/zonedTime';

import { describeClientHistory } from './bookingText';
import { ExpiryTag } from './ExpiryTag';

export function BookingSummary({ booking }: { booking: ArtistBooking }): ReactElement {
  const timeZone = useTimeZone();
  const { startAt, endAt, clientTimeZone, clientFirstName } = booking;
  const hasOtherClientTime =
    isSupportedTimeZone(clientTimeZone) &&
    formatDateTime(startAt, clientTimeZone) !== formatDateTime(startAt, timeZone);

  return (
    <>
      <Column gap={2} style={styles.client}>
        <InitialAvatar id={booking.clientId} name={clientFirstName} size={72} />
        <AppText variant="display" role="heading" isCentered>
          {clientFirstName}
        </AppText>
        <AppText variant="secondary" isCentered>
          {describeClientHistory(booking)}
        </AppText>
        <Row style={styles.tags}>
          {booking.status === 'requested' ? (
            <ExpiryTag expiresAt={booking.expiresAt} />
          ) : (
            <BookingStatusTag booking={booking} />
          )}
        </Row>
      </Column>
      <Card isList>
        <ListRow
          icon="calendar-blank-outline"
          iconColor="accent"
          title={formatDate(startAt, timeZone, 'EEEE d MMMM yyyy')}
          subtitle={`${formatTimeRange(startAt, endAt, timeZone)} · ${formatTimeZone(timeZone)}`}
        />
        {hasOtherClientTime && (
          <ListRow
            icon="earth"
            iconColor="accent"
            title={formatDateTime(startAt, clientTimeZone)}
            subtitle={`For ${clientFirstName} · ${formatTimeZone(clientTimeZone)}`}
          />
        )}
        <ListRow
          icon="tag-outline"
          iconColor="accent"
          title={formatMoney(booking.priceCents, booking.currency)}
          subtitle={`${booking.durationMin} min video tutorial`}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  client: { alignItems: 'center', marginBottom: 4 },
  tags: { marginTop: 6 },
});
