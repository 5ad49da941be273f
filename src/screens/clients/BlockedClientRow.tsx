import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import type { ClientSummary } from '../../generated';
import { useChangeClientBlock } from '../../hooks/queries/clients';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';

interface BlockedClientRowProps {
  client: ClientSummary;
  title: string;
  subtitle: string;
}

export function BlockedClientRow({ client, ...rowProps }: BlockedClientRowProps): ReactElement {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const unblock = useChangeClientBlock('unblockClient', client.id);
  const onSuccess = (): void => showToast(`${client.firstName} is unblocked.`, 'success');

  return (
    <ListRow
      icon="cancel"
      iconColor="error"
      {...rowProps}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${client.firstName}`}
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate(undefined, { onSuccess })}
        />
      }
    />
  );
}
