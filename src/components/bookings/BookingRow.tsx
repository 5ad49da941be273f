import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getInitialColor } from '../../config/colors';
import type { ArtistBooking } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getRoomState, STATUS_APPEARANCE } from '../../utils/bookingStatus';
import { describeGoal, formatCount } from '../../utils/text';
import { formatTime } from '../../utils/zonedTime';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CountBadge } from '../CountBadge';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

import { BookingStatusTag } from './BookingStatusTag';
import { JoinButton } from './JoinButton';

// Below this width, in units of the text size, the status moves under the name.
const MIN_WIDTH_FOR_INLINE_STATUS = 350;

/** One session of a day. It opens Booking detail, and offers Join while the room is open. */
export function BookingRow({ booking }: { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const startTime = formatTime(booking.startAt, useTimeZone());
  const isRoomOpen = useCurrentTime(now => getRoomState(booking, now) === 'open');
  const hasJoinButton = isRoomOpen && booking.status !== 'completed';
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_INLINE_STATUS;
  const status = !hasJoinButton && <BookingStatusTag booking={booking} />;
  const labelParts = [
    booking.clientFirstName,
    startTime,
    STATUS_APPEARANCE[booking.status].label,
    booking.unreadCount > 0 && formatCount(booking.unreadCount, 'unread message'),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        style={styles.summary}
      >
        <Column style={{ minWidth: 72 * fontScale }}>
          <AppText variant="bodyStrong">{startTime}</AppText>
          <AppText variant="caption">{booking.durationMin} min</AppText>
        </Column>
        <View style={[styles.bar, { backgroundColor: getInitialColor(booking.clientId) }]} />
        <Column isFlexible>
          <Row gap={6}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {booking.clientFirstName}
            </AppText>
            <CountBadge count={booking.unreadCount} />
          </Row>
          <AppText variant="secondary" numberOfLines={1}>
            {describeGoal(booking.goalNote)}
          </AppText>
          {isNarrow && status && <Row style={styles.statusBelow}>{status}</Row>}
        </Column>
        {!isNarrow && status}
      </Touchable>
      {hasJoinButton && <JoinButton booking={booking} isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 0 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 13 },
  bar: { width: 3, height: 36, borderRadius: 2 },
  name: { flexShrink: 1 },
  statusBelow: { marginTop: 6 },
});
