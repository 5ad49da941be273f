import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ArtistAvatar } from '../../components/artists/ArtistAvatar';
import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { Touchable } from '../../components/Touchable';
import { useMe } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../utils/calendarDay';

// Below this width, the longer greeting leaves too little room for the name.
const MIN_WIDTH_FOR_LONG_GREETING = 360;

export function GreetingHeader({ unreadCount }: { unreadCount?: number }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const [firstName] = me.displayName.split(' ');
  const greeting = useWindowDimensions().width < MIN_WIDTH_FOR_LONG_GREETING ? 'Hi' : 'Hello';

  return (
    <TitleHeader
      title={`${greeting}, ${firstName}`}
      overline={formatDay(useToday(), 'EEEE d MMMM')}
    >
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
