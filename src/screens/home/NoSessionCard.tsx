import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { useMe } from '../../hooks/queries/me';

import { HeroCard } from './HeroCard';

const CONTENT = {
  paused: {
    title: 'Bookings are paused',
    message: "Turn on “Taking new bookings” in your profile when you're ready.",
    action: 'Open profile',
  },
  withoutHours: {
    title: 'Open your calendar',
    message: 'Clients can request a session as soon as you add the hours you teach.',
    action: 'Add hours',
  },
  withHours: {
    title: 'No session coming up',
    message: 'Your next session appears here when you accept a request.',
    action: 'Edit hours',
  },
};

/** Replaces the next session, and names what stands between the artist and a booking. */
export function NoSessionCard({ hasOpenHours }: { hasOpenHours: boolean }): ReactElement {
  const navigation = useNavigation();
  const { isAcceptingBookings } = useMe();
  const hoursContent = hasOpenHours ? CONTENT.withHours : CONTENT.withoutHours;
  const { title, message, action } = isAcceptingBookings ? hoursContent : CONTENT.paused;

  return (
    <HeroCard>
      <Column gap={4}>
        <AppText variant="title" color="onAccent" role="heading">
          {title}
        </AppText>
        <AppText color="onAccent">{message}</AppText>
      </Column>
      <Button
        label={action}
        variant="dark"
        onPress={() =>
          isAcceptingBookings
            ? navigation.navigate('Availability')
            : navigation.navigate('ArtistTabs', { screen: 'Profile' })
        }
      />
    </HeroCard>
  );
}
