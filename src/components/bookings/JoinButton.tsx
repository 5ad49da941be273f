import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ArtistBooking } from '../../generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { getRoomState } from '../../utils/bookingStatus';
import { Button, type ButtonProps } from '../Button';

interface JoinButtonProps extends Pick<ButtonProps, 'variant' | 'icon' | 'isCompact' | 'style'> {
  booking: ArtistBooking;
}

/** Enabled while the booking's room is open and the app is online. */
export function JoinButton({ booking, ...buttonProps }: JoinButtonProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const isRoomOpen = useCurrentTime(now => getRoomState(booking, now) === 'open');

  return (
    <Button
      label={booking.status === 'completed' ? 'Rejoin' : 'Join'}
      isDisabled={!isRoomOpen || !isOnline}
      onPress={() => {
        haptics.trigger('tap');
        navigation.navigate('Call', { bookingId: booking.id });
      }}
      {...buttonProps}
    />
  );
}
