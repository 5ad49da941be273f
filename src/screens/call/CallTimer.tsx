import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { callColors } from '../../config/callColors';
import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import type { ArtistBooking } from '../../generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { formatDuration, formatTimer, MINUTE_MS, SECOND_MS } from '../../utils/duration';

import { CallBanner } from './CallBanner';

const WARNING_PERIOD_MS = 5 * MINUTE_MS;
const WARNING_DISPLAY_MS = 15 * SECOND_MS;

export type CallTimes = Pick<ArtistBooking, 'startAt' | 'endAt' | 'roomClosesAt'>;
type TimerPhase = 'early' | 'running' | 'ending' | 'overtime';

function getTimerPhase({ startAt, endAt }: CallTimes, now: number): TimerPhase {
  const remainingMs = Date.parse(endAt) - now;
  if (remainingMs <= WARNING_PERIOD_MS) {
    return remainingMs > 0 ? 'ending' : 'overtime';
  }
  return now < Date.parse(startAt) ? 'early' : 'running';
}

function describeTimer(booking: CallTimes, now: number): string {
  const formatTimeUntil = (instant: string): string => formatTimer(Date.parse(instant) - now);
  switch (getTimerPhase(booking, now)) {
    case 'early':
      return `Starts in ${formatTimeUntil(booking.startAt)}`;
    case 'overtime':
      return `Closes in ${formatTimeUntil(booking.roomClosesAt)}`;
    default:
      return `${formatTimeUntil(booking.endAt)} left`;
  }
}

export function CallTimer({ booking }: { booking: CallTimes }): ReactElement {
  const phase = useCurrentTime(now => getTimerPhase(booking, now));
  const text = useCurrentTime(now => describeTimer(booking, now));
  const isUrgent = phase === 'ending' || phase === 'overtime';
  return (
    <View
      accessible
      role="timer"
      style={[styles.timer, isUrgent && styles.ending, phase === 'overtime' && styles.overtime]}
    >
      <AppText variant="label" color={isUrgent ? 'onAccent' : 'text'} style={styles.digits}>
        {text}
      </AppText>
    </View>
  );
}

/** Vibrates and shows a banner 5 min before the scheduled end, and again at the end. */
export function TimeWarning({ booking }: { booking: CallTimes }): ReactElement | null {
  const { haptics } = useServices();
  const phase = useCurrentTime(now => getTimerPhase(booking, now));
  const deadline = phase === 'ending' ? booking.endAt : booking.roomClosesAt;
  const remainingTime = useCurrentTime(now => formatDuration(Date.parse(deadline) - now));
  const [dismissedPhase, setDismissedPhase] = useState<TimerPhase>();
  const isUrgent = phase === 'ending' || phase === 'overtime';

  useEffect(() => {
    if (isUrgent) {
      haptics.trigger('warning');
      const timer = setTimeout(() => setDismissedPhase(phase), WARNING_DISPLAY_MS);
      return () => clearTimeout(timer);
    }
  }, [haptics, isUrgent, phase]);

  if (!isUrgent || phase === dismissedPhase) {
    return null;
  }
  const message =
    phase === 'ending'
      ? `${remainingTime} left in this session`
      : `Time's up. The room closes in ${remainingTime}.`;
  return <CallBanner icon="timer-sand" color="warning" message={message} />;
}

const styles = StyleSheet.create({
  timer: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.capsule,
    backgroundColor: callColors.control,
  },
  ending: { backgroundColor: colors.warning },
  overtime: { backgroundColor: colors.error },
  digits: { fontVariant: ['tabular-nums'] },
});
