import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow } from '../../components/ListRow';
import { useMe } from '../../hooks/queries/me';
import { useUpdatePreferences } from '../../hooks/queries/profile';
import { useIsOnline } from '../../hooks/useIsOnline';

const TITLE = 'Taking new bookings';

export function AcceptingBookingsRow(): ReactElement {
  const me = useMe();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useUpdatePreferences();
  const isAccepting = isPending ? variables.isAcceptingBookings === true : me.isAcceptingBookings;

  return (
    <ListRow
      title={TITLE}
      subtitle={
        isAccepting ? 'Clients can request your open times.' : 'Paused. Booked sessions go ahead.'
      }
      trailing={
        <Switch
          aria-label={TITLE}
          value={isAccepting}
          disabled={!isOnline}
          onValueChange={isAcceptingBookings => mutate({ isAcceptingBookings })}
        />
      }
    />
  );
}
