import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/overlays/Sheet';
import { TextButton } from '../../components/TextButton';
import { useBlockedClients } from '../../hooks/queries/clients';

import { BlockedClientRow } from './BlockedClientRow';

/** Opens the list of blocked people, some of whom only sent a request and so have no record. */
export function BlockedClientsButton(): ReactElement {
  const query = useBlockedClients();
  const clients = query.data ?? [];
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {clients.length > 0 && <Chip label="Blocked" icon="cancel" onPress={() => setIsOpen(true)} />}
      <Sheet isVisible={isOpen} title="Blocked" onClose={() => setIsOpen(false)}>
        <AppText variant="secondary">
          {clients.length > 0 ? "They can't send you requests or messages." : 'Nobody is blocked.'}
        </AppText>
        <View>
          {clients.map(client => (
            <BlockedClientRow
              key={client.id}
              client={client}
              title={client.firstName}
              subtitle={client.label}
            />
          ))}
        </View>
        {query.hasNextPage && <TextButton label="Show more" onPress={query.fetchNextPage} />}
      </Sheet>
    </>
  );
}
