import type { ReactElement, ReactNode } from 'react';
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
  children,
  suggestions,
  hint,
  submitLabel,
  isRequired,
  characterLimit = 300,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const form = useForm({
    initialValues: { reason: '' },
    schema: isRequired ? REQUIRED_SCHEMA : undefined,
    async onSubmit({ reason }) {
      await onSubmit(reason);
      sheetProps.onClose();
    },
  });
  const field = form.bindField('reason');

  return (
    <Sheet {...sheetProps}>
      {children}
      <ChipGroup
        label="Common reasons"
        options={suggestions.map(suggestion => ({ value: suggestion, label: suggestion }))}
        value={field.value}
        onChange={field.onChangeText}
      />
      <TextField
        label={isRequired ? 'Reason' : 'Reason (optional)'}
        multiline
        hint={hint}
        characterLimit={characterLimit}
        {...field}
      />
      <Notice tone="error" message={form.submitError} />
      <Button
        label={submitLabel}
        variant="destructive"
        isDisabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}
