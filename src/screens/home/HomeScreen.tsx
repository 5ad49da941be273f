import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BookingRow } from '../../components/bookings/BookingRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { QueryContent } from '../../components/states/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { radii } from '../../config/layout';
import type { Home } from '../../generated';
import { useHome } from '../../hooks/queries/home';

import { EarningsCard } from './EarningsCard';
import { GreetingHeader } from './GreetingHeader';
import { NextSessionCard } from './NextSessionCard';
import { NoSessionCard } from './NoSessionCard';
import { RequestsCard } from './RequestsCard';
import { SetupChecklist } from './SetupChecklist';
import { UnreadThreads } from './UnreadThreads';
import { useAgenda } from './useAgenda';

export function HomeScreen(): ReactElement {
  const query = useHome();
  return (
    <Screen hasGlow header={<GreetingHeader unreadCount={query.data?.unreadNotificationCount} />}>
      <QueryContent query={query} skeleton={<HomeSkeleton />}>
        {home => (
          <ScrollContent onRefresh={query.refetch}>
            <HomeSections home={home} />
            <HomeLinks />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function HomeSections({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation();
  const { nextBooking, laterBookings, earlierBookings, hasBookingToday } = useAgenda(home.bookings);

  return (
    <>
      {nextBooking ? (
        <NextSessionCard booking={nextBooking} />
      ) : (
        <NoSessionCard hasOpenHours={home.hasOpenHours} />
      )}
      <RequestsCard requests={home.pendingRequests} />
      {!home.hasCompletedBooking && <SetupChecklist hasOpenHours={home.hasOpenHours} />}

      <SectionHeader title="Later today">
        <TextButton
          label="Schedule"
          onPress={() => navigation.navigate('ArtistTabs', { screen: 'Schedule' })}
        />
      </SectionHeader>
      {laterBookings.map(booking => (
        <BookingRow key={booking.id} booking={booking} />
      ))}
      {laterBookings.length === 0 && (
        <Card>
          <AppText variant="secondary">
            {hasBookingToday ? 'Nothing else on your schedule today.' : 'No sessions today.'}
          </AppText>
        </Card>
      )}

      <UnreadThreads
        threads={home.unreadThreads.filter(
          thread => ![nextBooking, ...laterBookings].some(shown => shown?.id === thread.bookingId),
        )}
      />

      <SectionHeader title="This month" />
      <EarningsCard months={home.earningsMonths} />

      {earlierBookings.length > 0 && <SectionHeader title="Earlier today" />}
      {earlierBookings.map(booking => (
        <BookingRow key={booking.id} booking={booking} />
      ))}
    </>
  );
}

function HomeLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isList style={styles.links}>
      <ListRow
        icon="clock-edit-outline"
        title="Availability"
        onPress={() => navigation.navigate('Availability')}
      />
      <ListRow
        icon="account-multiple-outline"
        title="Clients"
        onPress={() => navigation.navigate('ArtistTabs', { screen: 'Clients' })}
      />
      <ListRow icon="lifebuoy" title="Support" onPress={() => navigation.navigate('Support')} />
    </Card>
  );
}

function HomeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={204} radius={radii.sheet} />
      <SkeletonBlock height={72} />
      <SkeletonBlock width="30%" height={18} />
      <SkeletonBlock height={68} />
      <SkeletonBlock width="30%" height={18} />
      <SkeletonBlock height={90} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: 12 },
});
