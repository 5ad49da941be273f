import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InitialAvatar } from '../../components/InitialAvatar';
import { ListRow } from '../../components/ListRow';
import type { ArtistBooking } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { formatMoney } from '../../utils/money';
import { formatDateTime } from '../../utils/zonedTime';

export function TaughtSessionRow({ booking }: { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isList>
      <ListRow
        leading={<InitialAvatar id={booking.clientId} name={booking.clientFirstName} size={38} />}
        title={booking.clientFirstName}
        subtitle={formatDateTime(booking.startAt, useTimeZone())}
        trailing={
          <AppText variant="bodyStrong">
            {formatMoney(booking.priceCents, booking.currency)}
          </AppText>
        }
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    </Card>
  );
}
