import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { JoinButton } from '../../components/bookings/JoinButton';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../config/colors';
import { sizes } from '../../config/layout';
import type { ArtistBooking } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';
import { getRoomState } from '../../utils/bookingStatus';
import { formatRelativeDay } from '../../utils/calendarDay';
import { formatDuration } from '../../utils/duration';
import { describeGoal } from '../../utils/text';
import { formatTime, formatTimeRange, getCalendarDay } from '../../utils/zonedTime';

import { HeroCard } from './HeroCard';

export function NextSessionCard({ booking }: { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const today = useToday();
  const isRoomOpen = useCurrentTime(now => getRoomState(booking, now) === 'open');
  const day = getCalendarDay(booking.startAt, timeZone);
  const timeRange = formatTimeRange(booking.startAt, booking.endAt, timeZone);
  const time = day === today ? timeRange : `${formatRelativeDay(day, today)}, ${timeRange}`;
  const hasUnreadMessages = booking.unreadCount > 0;
  const goal = describeGoal(booking.goalNote);

  return (
    <HeroCard>
      <Row isWrapping style={styles.times}>
        <SessionCountdown booking={booking} />
        <AppText variant="label" color="onAccent">
          {time}
        </AppText>
      </Row>
      <Touchable
        aria-label={`Next session: ${booking.clientFirstName}. ${goal}`}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        style={styles.client}
      >
        <AppText variant="display" color="onAccent" numberOfLines={1}>
          {booking.clientFirstName}
        </AppText>
        <AppText color="onAccent" numberOfLines={2}>
          {goal}
        </AppText>
      </Touchable>
      <Column gap={8}>
        <Row>
          <JoinButton booking={booking} variant="dark" icon="video" style={styles.join} />
          <IconButton
            icon="message-text-outline"
            label={`Message ${booking.clientFirstName}`}
            color={hasUnreadMessages ? 'text' : 'onAccent'}
            unreadCount={booking.unreadCount}
            onPress={() => navigation.navigate('Chat', { bookingId: booking.id })}
            style={[styles.chat, hasUnreadMessages && styles.unreadChat]}
          />
        </Row>
        {!isRoomOpen && (
          <AppText variant="caption" color="onAccent" style={styles.hint}>
            {`Opens at ${formatTime(booking.roomOpensAt, timeZone)}`}
          </AppText>
        )}
      </Column>
    </HeroCard>
  );
}

function describeCountdown(booking: ArtistBooking, now: number): string {
  const [label, deadline] =
    now < Date.parse(booking.startAt)
      ? ['Starts in', booking.startAt]
      : now < Date.parse(booking.endAt)
        ? ['Now · ends in', booking.endAt]
        : ['Room closes in', booking.roomClosesAt];
  return `${label} ${formatDuration(Date.parse(deadline) - now)}`;
}

function SessionCountdown({ booking }: { booking: ArtistBooking }): ReactElement {
  return (
    <AppText variant="status" color="onAccent" style={styles.countdown}>
      {useCurrentTime(now => describeCountdown(booking, now))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  times: { justifyContent: 'space-between' },
  countdown: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 13,
    overflow: 'hidden',
    backgroundColor: colors.onAccentSurface,
  },
  client: { marginTop: -6 },
  // The dark background also applies when disabled, where it keeps the label's contrast above 4.5.
  join: { flex: 1, backgroundColor: colors.background },
  chat: { width: sizes.button, height: sizes.button, backgroundColor: colors.onAccentSurface },
  // The pink count would not stand out on the gradient alone.
  unreadChat: { backgroundColor: colors.background },
  hint: { marginBottom: -6, marginRight: sizes.button + 8, textAlign: 'center' },
});
