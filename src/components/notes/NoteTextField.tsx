import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { NoteFieldState } from '../../hooks/useNoteField';
import { Button } from '../Button';
import { TextField } from '../form/TextField';

import { NoteConflictCard } from './NoteConflictCard';

const CHARACTER_LIMIT = 2000;

interface NoteTextFieldProps {
  field: NoteFieldState;
  label: string;
  placeholder: string;
}

function describeStatus({ status }: NoteFieldState, isOnline: boolean): string {
  if (status === 'pending') {
    return isOnline ? 'Saving…' : 'Not saved yet. Kept on this phone.';
  }
  return status === 'saved' ? 'Saved' : 'Saves as you type';
}

/** An autosaved field with its counter, its save status and the ways to recover from a failure. */
export function NoteTextField({ field, label, placeholder }: NoteTextFieldProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <TextField
        label={label}
        placeholder={placeholder}
        multiline
        value={field.text}
        onChangeText={field.changeText}
        characterLimit={CHARACTER_LIMIT}
        hint={describeStatus(field, isOnline)}
        error={field.error}
        style={styles.input}
      />
      {field.status === 'failed' && (
        <Button
          label="Save again"
          variant="secondary"
          icon="refresh"
          isCompact
          isDisabled={!isOnline}
          onPress={field.retrySave}
        />
      )}
      <NoteConflictCard field={field} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 104 },
});
