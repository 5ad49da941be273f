import type { ReactElement } from 'react';

import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { buildProfileValues } from '../../components/profile/profileValues';
import { useMe } from '../../hooks/queries/me';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const me = useMe();
  const showToast = useToast();

  function handleSaved(): void {
    showToast('Profile saved', 'success');
    navigation.goBack();
  }

  return (
    <Screen header={<NavigationHeader title="Edit profile" />}>
      <ProfileForm
        initialValues={buildProfileValues(me)}
        submitLabel="Save changes"
        onSaved={handleSaved}
      />
    </Screen>
  );
}
