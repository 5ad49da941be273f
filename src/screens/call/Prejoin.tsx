import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BookingBrief } from '../../components/bookings/BookingBrief';
import { Button } from '../../components/Button';
import { SensitivitiesNotice } from '../../components/clients/SensitivitiesNotice';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import type { ArtistBooking } from '../../generated';
import { useJoinCall } from '../../hooks/queries/calls';
import { useTimeZone } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../services/http/apiError';
import { getRoomState } from '../../utils/bookingStatus';
import { formatTime, formatTimeRange } from '../../utils/zonedTime';

import { CameraPreview } from './CameraPreview';
import type { CallProps } from './useCall';

export function Prejoin({
  call,
  state,
  booking,
}: CallProps & { booking: ArtistBooking }): ReactElement {
  const { haptics } = useServices();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const isRoomOpen = useCurrentTime(now => getRoomState(booking, now) === 'open');
  const joinCall = useJoinCall(call, booking.id, isRoomOpen);

  const header = (
    <NavigationHeader title={booking.clientFirstName}>
      <AppText variant="caption" isCentered>
        {formatTimeRange(booking.startAt, booking.endAt, timeZone)}
      </AppText>
    </NavigationHeader>
  );
  const footer = (
    <>
      {joinCall.error && <Notice tone="error" message={describeError(joinCall.error)} />}
      {!isRoomOpen && (
        <AppText variant="caption" isCentered>
          You can join from {formatTime(booking.roomOpensAt, timeZone)}
        </AppText>
      )}
      <Button
        label="Join call"
        icon="video"
        isDisabled={!state.localStream || !isOnline || !isRoomOpen}
        isLoading={joinCall.isPending}
        onPress={() => {
          haptics.trigger('tap');
          joinCall.mutate();
        }}
      />
    </>
  );

  return (
    <Screen header={header}>
      <ScrollContent footer={footer}>
        <CameraPreview call={call} state={state} />
        <SensitivitiesNotice clientId={booking.clientId} />
        <BookingBrief booking={booking} />
      </ScrollContent>
    </Screen>
  );
}
