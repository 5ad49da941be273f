import { type ReactElement, type ReactNode, useState } from 'react';
import { object, string } from 'yup';

import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';
import { ChipGroup } from '../Chip';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';

import { Sheet, type SheetProps } from './Sheet';

const REQUIRED_SCHEMA = object({ reason: string().trim().required('Add a reason.') });

interface ReasonSheetProps extends Omit<SheetProps, 'children'> {
  /** Shown above the suggestions. */
  children?: ReactNode;
  suggestions: string[];
  /** Says who will read the reason. */
  hint: string;
  submitLabel: string;
  isRequired?: boolean;
  characterLimit?: number;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit(reason: string): Promise<unknown>;
}

/** Confirms a destructive action and asks for its reason. Typed text survives a dismissal. */
export function ReasonSheet({
  isVisible,
  title,
  children,
  ...formProps
}: ReasonSheetProps): ReactElement {
  const [draft, setDraft] = useState('');
  return (
    <Sheet isVisible={isVisible} title={title} onClose={formProps.onClose}>
      {children}
      <ReasonForm {...formProps} draft={draft} onDraftChange={setDraft} />
    </Sheet>
  );
}

interface ReasonFormProps extends Omit<ReasonSheetProps, 'isVisible' | 'title' | 'children'> {
  draft: string;
  onDraftChange(draft: string): void;
}

/** Holds its own state: props reach the sheet's portal a render late, which reverts keystrokes. */
function ReasonForm(props: ReasonFormProps): ReactElement {
  const { suggestions, hint, submitLabel, isRequired, characterLimit = 300 } = props;
  const isOnline = useIsOnline();
  const form = useForm({
    initialValues: { reason: props.draft },
    schema: isRequired ? REQUIRED_SCHEMA : undefined,
    async onSubmit({ reason }) {
      await props.onSubmit(reason);
      props.onDraftChange('');
      props.onClose();
    },
  });
  const field = form.bindField('reason');

  function changeReason(reason: string): void {
    field.onChangeText(reason);
    props.onDraftChange(reason);
  }

  return (
    <>
      <ChipGroup
        label="Common reasons"
        options={suggestions.map(suggestion => ({ value: suggestion, label: suggestion }))}
        value={field.value}
        onChange={changeReason}
      />
      <TextField
        label={isRequired ? 'Reason' : 'Reason (optional)'}
        multiline
        hint={hint}
        characterLimit={characterLimit}
        {...field}
        onChangeText={changeReason}
      />
      <Notice tone="error" message={form.submitError} />
      <Button
        label={submitLabel}
        variant="destructive"
        isDisabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
