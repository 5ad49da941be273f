import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useMe } from '../../hooks/queries/me';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { useServices } from '../../hooks/useServices';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/** The rows that a user of any role and status can reach. */
export function AccountLinks(): ReactElement {
  const navigation = useNavigation();
  const { account } = useServices();
  const isArtist = useMe().role === 'artist';
  const legalLinks = useLegalLinks();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Card isList>
      {isArtist && (
        <ListRow icon="lifebuoy" title="Support" onPress={() => navigation.navigate('Support')} />
      )}
      <ListRow
        icon="hand-heart-outline"
        title="Community guidelines"
        onPress={() => navigation.navigate('Guidelines')}
      />
      {legalLinks.map(({ title, icon, open }) => (
        <ListRow
          key={title}
          icon={icon}
          title={title}
          trailing={<Icon name="open-in-new" size={18} color="caption" />}
          onPress={open}
        />
      ))}
      <ListRow
        icon="logout"
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        titleColor="error"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmDialog
        isVisible={isConfirmingSignOut}
        title="Sign out?"
        message={
          isArtist
            ? "This phone won't remind you of sessions, and unsaved drafts are removed from it."
            : 'You can sign in again at any time.'
        }
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={account.signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Card>
  );
}
