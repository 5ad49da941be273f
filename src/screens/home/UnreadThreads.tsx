import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { InitialAvatar } from '../../components/InitialAvatar';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { UnreadThread } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { formatCount } from '../../utils/text';
import { formatDate } from '../../utils/zonedTime';

export function UnreadThreads({ threads }: { threads: UnreadThread[] }): ReactElement | null {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  if (threads.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Messages" />
      <Card isList>
        {threads.map(({ bookingId, clientId, clientFirstName, startAt, unreadCount }) => (
          <ListRow
            key={bookingId}
            leading={<InitialAvatar id={clientId} name={clientFirstName} size={38} />}
            title={`${formatCount(unreadCount, 'new message')} from ${clientFirstName}`}
            subtitle={`About ${formatDate(startAt, timeZone)}`}
            onPress={() => navigation.navigate('Chat', { bookingId })}
          />
        ))}
      </Card>
    </>
  );
}
