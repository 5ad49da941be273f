import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { colors, type Tone } from '../../config/colors';
import { radii } from '../../config/layout';
import type { NotificationKind, UserNotification } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { formatTime } from '../../utils/zonedTime';

const APPEARANCE: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  application_approved: { icon: 'check-decagram-outline', tone: 'success' },
  application_rejected: { icon: 'file-edit-outline', tone: 'warning' },
  account_suspended: { icon: 'pause-circle-outline', tone: 'warning' },
  account_reinstated: { icon: 'check-decagram-outline', tone: 'success' },
  booking_requested: { icon: 'inbox-arrow-down-outline', tone: 'accent' },
  booking_confirmed: { icon: 'calendar-check-outline', tone: 'success' },
  booking_declined: { icon: 'calendar-remove-outline', tone: 'neutral' },
  booking_expired: { icon: 'timer-sand-complete', tone: 'neutral' },
  booking_cancelled: { icon: 'calendar-remove-outline', tone: 'error' },
  reminder_24_hours: { icon: 'calendar-clock-outline', tone: 'success' },
  reminder_15_minutes: { icon: 'alarm', tone: 'warning' },
  call_started: { icon: 'video-outline', tone: 'success' },
  message_received: { icon: 'message-text-outline', tone: 'accent' },
  ticket_answered: { icon: 'lifebuoy', tone: 'accent' },
};

interface NotificationRowProps {
  notification: UserNotification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { kind, title, body, createdAt, readAt } = notification;
  const receivedText = `Received ${formatTime(createdAt, useTimeZone())}`;
  const isUnread = readAt === null;

  return (
    <Card
      aria-label={[isUnread && 'Unread', title, body, receivedText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <IconCircle {...APPEARANCE[kind]} />
      <Column isFlexible gap={2}>
        <Row>
          <AppText variant={isUnread ? 'bodyStrong' : 'body'} style={styles.title}>
            {title}
          </AppText>
          {isUnread && <View style={styles.unreadDot} />}
        </Row>
        <AppText variant="secondary">{body}</AppText>
        <AppText variant="caption">{receivedText}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 12 },
  title: { flex: 1 },
  unreadDot: { width: 9, height: 9, borderRadius: radii.capsule, backgroundColor: colors.accent },
});
