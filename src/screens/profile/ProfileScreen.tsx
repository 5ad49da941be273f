import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountLinks } from '../../components/account/AccountLinks';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { ListRow } from '../../components/ListRow';
import { NotificationPermissionRow } from '../../components/notifications/NotificationPermissionRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useMe, useMeQuery } from '../../hooks/queries/me';
import { usePortfolio } from '../../hooks/queries/portfolio';

import { AcceptingBookingsRow } from './AcceptingBookingsRow';
import { PortfolioSection } from './PortfolioSection';
import { PublicProfileCard } from './PublicProfileCard';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const meQuery = useMeQuery();
  const portfolioQuery = usePortfolio();

  return (
    <Screen
      header={
        <TitleHeader title="Profile">
          <IconButton
            icon="pencil-outline"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </TitleHeader>
      }
    >
      <ScrollContent onRefresh={() => Promise.all([meQuery.refetch(), portfolioQuery.refetch()])}>
        <PublicProfileCard artist={me} cover={portfolioQuery.data?.[0]} />
        <Card isList>
          <AcceptingBookingsRow />
        </Card>
        <PortfolioSection query={portfolioQuery} />
        <SectionHeader title="Your studio" />
        <Card isList>
          <ListRow
            icon="clock-outline"
            title="Availability"
            onPress={() => navigation.navigate('Availability')}
          />
          <ListRow
            icon="chart-bar"
            title="Earnings"
            onPress={() => navigation.navigate('Earnings')}
          />
          <ListRow
            icon="video-outline"
            title="Camera test"
            onPress={() => navigation.navigate('CameraTest')}
          />
          <NotificationPermissionRow />
        </Card>
        <SectionHeader title="Account" />
        <AccountLinks />
      </ScrollContent>
    </Screen>
  );
}
