import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { buildProfileValues, type ProfileValues } from '../../components/profile/profileValues';
import { useMe } from '../../hooks/queries/me';
import { useDeviceTimeZone } from '../../hooks/useDeviceTimeZone';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import type { ScreenProps } from '../../types/routes';

import { OnboardingHeader, StepIntroduction } from './OnboardingHeader';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>): ReactElement {
  const me = useMe();
  const timeZone = useDeviceTimeZone();
  const draftKey = `profile-draft.${me.id}`;
  const { values: draft, deleteDraft } = useStoredDraft<ProfileValues>(draftKey);
  const isFirstSave = me.displayName === '';
  const storedValues = buildProfileValues(me);

  function handleSaved(): void {
    deleteDraft();
    navigation.navigate('Application', undefined, { pop: true });
  }

  return (
    <Screen header={<OnboardingHeader title="Your profile" />}>
      {draft !== undefined && (
        <ProfileForm
          initialValues={
            isFirstSave ? { ...storedValues, price: '', ...draft, timeZone } : storedValues
          }
          draftKey={isFirstSave ? draftKey : undefined}
          submitLabel="Save and continue"
          onSaved={handleSaved}
        >
          <StepIntroduction
            stepNumber={1}
            title="Introduce yourself"
            subtitle="Clients see this once you're approved."
          />
        </ProfileForm>
      )}
    </Screen>
  );
}
