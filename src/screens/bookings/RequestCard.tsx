import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { InitialAvatar } from '../../components/InitialAvatar';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { ArtistBooking } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getDisplayStatus } from '../../utils/bookingStatus';
import { formatMoney } from '../../utils/money';
import { formatDate, formatTimeRange } from '../../utils/zonedTime';

import { describeClash, describeClientHistory } from './bookingText';
import { ExpiryTag } from './ExpiryTag';
import { RequestActions } from './RequestActions';

export function RequestCard({ booking }: { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const isPending = useCurrentTime(now => getDisplayStatus(booking, now) === 'requested');
  const textColor = isPending ? 'text' : 'secondary';

  return (
    <Animated.View exiting={FadeOut.duration(150)}>
      <Card role="group" aria-label={`Request from ${booking.clientFirstName}`}>
        <Touchable
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          style={styles.summary}
        >
          <Row gap={12} style={styles.client}>
            <InitialAvatar id={booking.clientId} name={booking.clientFirstName} />
            <Column isFlexible>
              <Row>
                <Row isFlexible gap={6}>
                  <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                    {booking.clientFirstName}
                  </AppText>
                  <CountBadge count={booking.unreadCount} />
                </Row>
                <ExpiryTag expiresAt={booking.expiresAt} />
              </Row>
              <AppText variant="secondary">{describeClientHistory(booking)}</AppText>
            </Column>
          </Row>
          <Row>
            <Icon
              name="calendar-blank-outline"
              size={20}
              color={isPending ? 'accent' : 'caption'}
            />
            <Row isFlexible isWrapping gap={0}>
              <AppText variant="bodyStrong" color={textColor}>
                {formatDate(booking.startAt, timeZone)},{' '}
              </AppText>
              <AppText variant="bodyStrong" color={textColor}>
                {formatTimeRange(booking.startAt, booking.endAt, timeZone)}
              </AppText>
            </Row>
            <AppText variant="bodyStrong" color={textColor}>
              {formatMoney(booking.priceCents, booking.currency)}
            </AppText>
          </Row>
          {booking.goalNote !== '' && (
            <AppText variant="secondary" numberOfLines={4}>
              “{booking.goalNote}”
            </AppText>
          )}
          {isPending && booking.clash && (
            <Row gap={6}>
              <Icon name="alert-outline" size={16} color="warning" />
              <AppText variant="caption" color="warning" style={styles.flexible}>
                {describeClash(booking.clash)}
              </AppText>
            </Row>
          )}
        </Touchable>
        {isPending && <RequestActions booking={booking} isCompact />}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  client: { marginBottom: 4 },
  name: { flexShrink: 1 },
  flexible: { flex: 1 },
});
