import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BlockClientDialog } from '../../components/clients/BlockClientDialog';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import type { ArtistBooking } from '../../generated';
import { useIsOnline } from '../../hooks/useIsOnline';

export function ChatMenu({ booking }: { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isBlockDialogVisible, setIsBlockDialogVisible] = useState(false);
  const params = { bookingId: booking.id };

  return (
    <>
      <IconButton icon="dots-horizontal" label="More" onPress={() => setIsMenuVisible(true)} />
      <ActionSheet
        isVisible={isMenuVisible}
        title={booking.clientFirstName}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            label: 'View session',
            icon: 'calendar-outline',
            onPress: () => navigation.navigate('BookingDetail', params, { pop: true }),
          },
          {
            label: 'Report a problem',
            icon: 'flag-outline',
            onPress: () => navigation.navigate('NewTicket', params),
          },
          {
            label: `Block ${booking.clientFirstName}`,
            icon: 'cancel',
            isDestructive: true,
            isDisabled: !isOnline,
            onPress: () => setIsBlockDialogVisible(true),
          },
        ]}
      />
      <BlockClientDialog
        clientId={booking.clientId}
        clientFirstName={booking.clientFirstName}
        isVisible={isBlockDialogVisible}
        onClose={() => setIsBlockDialogVisible(false)}
      />
    </>
  );
}
