import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { DiscardChangesGuard } from '../../components/overlays/DiscardChangesGuard';
import { SectionHeader } from '../../components/SectionHeader';
import { QueryContent } from '../../components/states/QueryContent';
import { SKIN_TYPES, UNDERTONES } from '../../config/beautyProfile';
import type { BeautyProfile } from '../../generated';
import { useBeautyProfile, useUpdateBeautyProfile } from '../../hooks/queries/clients';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/routes';

import { SkinTonePicker } from './SkinToneScale';
import { findChanges, type ProfileDraft, useProfileDraft } from './useProfileDraft';

export function ClientProfileEditorScreen({
  route,
}: ScreenProps<'ClientProfileEditor'>): ReactElement {
  const { clientId } = route.params;
  const query = useBeautyProfile(clientId);
  const draft = useProfileDraft(clientId);
  return (
    <Screen header={<NavigationHeader title="Beauty profile" />}>
      <QueryContent query={query}>
        {profile =>
          draft && <BeautyProfileForm clientId={clientId} profile={profile} draft={draft} />
        }
      </QueryContent>
    </Screen>
  );
}

interface BeautyProfileFormProps {
  clientId: string;
  profile: BeautyProfile;
  draft: ProfileDraft;
}

function BeautyProfileForm({ clientId, profile, draft }: BeautyProfileFormProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const update = useUpdateBeautyProfile(clientId);
  // Only fields changed here are sent, so edits from another device to the others are kept.
  const [initialProfile] = useState(profile);
  const form = useForm({
    initialValues: { ...initialProfile, ...draft.restoredChanges },
    onSubmit: values => update.mutateAsync(findChanges(initialProfile, values) ?? {}),
  });
  const { values } = form;
  const changes = useMemo(
    () => (update.isSuccess ? null : findChanges(initialProfile, values)),
    [update.isSuccess, initialProfile, values],
  );

  useEffect(() => draft.storeChanges(changes), [draft, changes]);
  useEffect(() => {
    // An effect, so that DiscardChangesGuard has already seen that nothing is unsaved.
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [update.isSuccess, navigation]);

  /** Choosing the selected option again clears it. */
  function bindChoice<Name extends 'skinTone' | 'undertone' | 'skinType'>(name: Name) {
    return {
      value: values[name],
      onChange: (value: BeautyProfile[Name]) =>
        void form.setFieldValue(name, value === values[name] ? null : value),
    };
  }

  const hasFieldError = form.submitCount > 0 && !form.isValid;
  const footer = (
    <>
      <Notice
        tone="error"
        message={hasFieldError ? 'Check the highlighted field.' : form.submitError}
      />
      <Button
        label="Save"
        isDisabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScrollContent footer={footer}>
      <Notice icon="lock-outline" message="Only you can see this." />
      {draft.restoredChanges && <Notice tone="accent" message="We kept your unsaved changes." />}
      <TextField
        label="Label"
        hint="Tells apart clients who share a first name."
        characterLimit={40}
        {...form.bindField('label')}
      />
      <TextField
        label="Sensitivities"
        hint="Shown before and during every call."
        characterLimit={200}
        {...form.bindField('sensitivities')}
      />
      <SectionHeader title="Skin tone" />
      <SkinTonePicker {...bindChoice('skinTone')} />
      <SectionHeader title="Undertone" />
      <ChipGroup label="Undertone" options={UNDERTONES} {...bindChoice('undertone')} />
      <SectionHeader title="Skin type" />
      <ChipGroup label="Skin type" options={SKIN_TYPES} {...bindChoice('skinType')} />
      <SectionHeader title="Worth remembering" />
      <TextField
        label="Shade matches"
        multiline
        characterLimit={500}
        {...form.bindField('shadeMatches')}
      />
      <TextField
        label="General notes"
        multiline
        characterLimit={2000}
        {...form.bindField('generalNotes')}
      />
      <DiscardChangesGuard
        hasChanges={changes !== null}
        onDiscard={() => draft.storeChanges(null)}
      />
    </ScrollContent>
  );
}
