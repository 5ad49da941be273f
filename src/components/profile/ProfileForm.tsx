import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { Specialty } from '../../generated';
import { useUpdateProfile } from '../../hooks/queries/profile';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDraftAutosave } from '../../hooks/useStoredDraft';
import { SPECIALTY_LABELS } from '../artists/labels';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { TextField } from '../form/TextField';
import { ScrollContent } from '../layout/ScrollContent';
import { Notice } from '../Notice';
import { DiscardChangesGuard } from '../overlays/DiscardChangesGuard';
import { SectionHeader } from '../SectionHeader';
import { Row } from '../Stack';

import { AvatarField } from './AvatarField';
import { PriceField } from './PriceField';
import {
  buildProfileUpdate,
  describeInvalidFields,
  PROFILE_SCHEMA,
  type ProfileValues,
} from './profileValues';
import { TimeZoneField } from './TimeZoneField';

const SPECIALTIES = Object.keys(SPECIALTY_LABELS) as Specialty[];
const SESSION_LENGTH_OPTIONS = [30, 45, 60].map(value => ({ value, label: `${value} min` }));

interface ProfileFormProps {
  initialValues: ProfileValues;
  /** When set, unsaved values are stored under this key. */
  draftKey?: string;
  submitLabel: string;
  /** Called after a save, once leaving the screen no longer asks for confirmation. */
  onSaved(): void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ProfileForm(props: ProfileFormProps): ReactElement {
  const { initialValues, draftKey, submitLabel, onSaved, children } = props;
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();
  const [savedValues, setSavedValues] = useState<ProfileValues>();
  const form = useForm({
    initialValues,
    schema: PROFILE_SCHEMA,
    async onSubmit(values) {
      await updateProfile.mutateAsync(buildProfileUpdate(values));
      // A copy, so that saving unchanged values also triggers the effect.
      setSavedValues({ ...values });
    },
  });
  const { values, setFieldValue } = form;
  const hasChanges = JSON.stringify(values) !== JSON.stringify(savedValues ?? form.initialValues);
  useDraftAutosave(draftKey, values);

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedValues) {
      handleSaved();
    }
  }, [savedValues]);

  function toggleSpecialty(specialty: Specialty): void {
    const others = values.specialties.filter(item => item !== specialty);
    const wasSelected = others.length < values.specialties.length;
    void setFieldValue('specialties', wasSelected ? others : [...others, specialty]);
  }

  const fieldSummary = form.submitCount > 0 ? describeInvalidFields(form.errors) : undefined;
  return (
    <ScrollContent
      footer={
        <>
          <Notice tone="error" message={fieldSummary ?? form.submitError} />
          <Button
            label={submitLabel}
            isDisabled={!isOnline}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {children}
      <AvatarField />
      <TextField
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        characterLimit={40}
        {...form.bindField('displayName')}
      />
      <TextField
        label="Bio"
        placeholder="Your experience, and what clients will learn"
        multiline
        hint="No phone numbers, e-mail or links."
        characterLimit={500}
        {...form.bindField('bio')}
      />
      <SectionHeader title="Specialties" />
      <Row isWrapping role="group" aria-label="Specialties">
        {SPECIALTIES.map(specialty => (
          <Chip
            key={specialty}
            role="checkbox"
            label={SPECIALTY_LABELS[specialty]}
            isSelected={values.specialties.includes(specialty)}
            onPress={() => toggleSpecialty(specialty)}
          />
        ))}
      </Row>
      <SectionHeader title="Your sessions" />
      <ChipGroup
        label="Session length"
        options={SESSION_LENGTH_OPTIONS}
        value={values.sessionMinutes}
        onChange={minutes => setFieldValue('sessionMinutes', minutes)}
      />
      <PriceField
        {...form.bindField('price')}
        currency={values.currency}
        onCurrencyChange={currency => setFieldValue('currency', currency)}
      />
      <TimeZoneField {...form.bindField('timeZone')} />
      <DiscardChangesGuard hasChanges={hasChanges} />
    </ScrollContent>
  );
}
