import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BlockClientDialog } from '../../components/clients/BlockClientDialog';
import { IconButton } from '../../components/IconButton';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { Row } from '../../components/Stack';
import type { ClientDetail } from '../../generated';
import { useIsOnline } from '../../hooks/useIsOnline';

/** The header buttons of Client detail. */
export function ClientActions({ client }: { client: ClientDetail }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);

  const reportAction: SheetAction = {
    label: `Report ${client.firstName}`,
    icon: 'flag-outline',
    onPress: () => navigation.navigate('NewTicket', { bookingId: client.nearestBookingId }),
  };
  const blockAction: SheetAction = {
    label: `Block ${client.firstName}`,
    icon: 'cancel',
    isDestructive: true,
    isDisabled: !isOnline,
    onPress: () => setIsConfirmingBlock(true),
  };

  return (
    <Row>
      <IconButton
        icon="pencil-outline"
        label="Edit beauty profile"
        onPress={() => navigation.navigate('ClientProfileEditor', { clientId: client.id })}
      />
      <IconButton icon="dots-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={client.firstName}
        actions={client.isBlocked ? [reportAction] : [reportAction, blockAction]}
        onClose={() => setIsMenuOpen(false)}
      />
      <BlockClientDialog
        clientId={client.id}
        clientFirstName={client.firstName}
        isVisible={isConfirmingBlock}
        onClose={() => setIsConfirmingBlock(false)}
      />
    </Row>
  );
}
