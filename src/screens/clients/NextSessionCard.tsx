import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../config/colors';
import type { ClientNextSession } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../utils/calendarDay';
import { formatTime, getCalendarDay } from '../../utils/zonedTime';

interface NextSessionCardProps {
  session: ClientNextSession;
  /** The latest private notes about this client. */
  previousNotes: string | undefined;
}

export function NextSessionCard({ session, previousNotes }: NextSessionCardProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const day = formatRelativeDay(getCalendarDay(session.startAt, timeZone), useToday());
  const unbreakableTime = formatTime(session.startAt, timeZone).replace(' ', '\u00A0');
  return (
    <Card isList>
      <ListRow
        icon="calendar-heart-outline"
        iconColor="accent"
        title={`Next: ${day}, ${unbreakableTime}`}
        subtitle={session.goalNote}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: session.id })}
      />
      {previousNotes ? (
        <View style={styles.previousNotes}>
          <AppText variant="secondary" numberOfLines={2}>
            <AppText variant="label">Last time: </AppText>
            {previousNotes}
          </AppText>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  previousNotes: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.border },
});
