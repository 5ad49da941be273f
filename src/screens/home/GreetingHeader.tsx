import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ArtistAvatar } from '../../components/artists/ArtistAvatar';
import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { Touchable } from '../../components/Touchable';
import { useMe } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../utils/calendarDay';

export function GreetingHeader({ unreadCount }: { unreadCount?: number }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const [firstName] = me.displayName.split(' ');

  return (
    <TitleHeader title={`Hello, ${firstName}`} overline={formatDay(useToday(), 'EEEE d MMMM')}>
      <IconButton
        icon="bell-outline"
        label="Notifications"
        unreadCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Touchable
        aria-label="Your profile"
        onPress={() => navigation.navigate('ArtistTabs', { screen: 'Profile' })}
      >
        <ArtistAvatar artist={me} />
      </Touchable>
    </TitleHeader>
  );
}
