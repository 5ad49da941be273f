import { type ReactElement, useEffect } from 'react';

import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import type { ArtistBooking } from '../../generated';
import { useBooking } from '../../hooks/queries/bookings';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types/routes';
import { getRoomState } from '../../utils/bookingStatus';

import { ActiveCall } from './ActiveCall';
import { CallEnded } from './CallEnded';
import { Prejoin } from './Prejoin';
import { useCall } from './useCall';

export function CallScreen({ route }: ScreenProps<'Call'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  if (query.data) {
    return <BookingCall key={query.data.id} booking={query.data} />;
  }
  return (
    <Screen header={<NavigationHeader />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

function BookingCall({ booking }: { booking: ArtistBooking }): ReactElement {
  const { haptics } = useServices();
  const { call, state } = useCall('artist', booking.id);
  const isRoomClosed = useCurrentTime(now => getRoomState(booking, now) === 'closed');

  // The server closes a live socket. This also stops the lobby's camera and an offline call.
  useEffect(() => {
    if (isRoomClosed) {
      call.leave();
    }
  }, [call, isRoomClosed]);
  useEffect(
    () =>
      call.onConnectionState(connectionState => {
        if (connectionState === 'connected') {
          haptics.trigger('success');
        }
      }),
    [call, haptics],
  );

  const closeReason = isRoomClosed ? 'roomClosed' : state.closeReason;
  if (closeReason) {
    return <CallEnded booking={booking} reason={closeReason} onRejoin={call.startPreview} />;
  }
  const Content = state.connectionState === 'idle' ? Prejoin : ActiveCall;
  return <Content call={call} state={state} booking={booking} />;
}
