import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Row } from '../../components/Stack';
import { type AvailabilityRow, useEditAvailability } from '../../hooks/queries/availability';
import { useIsOnline } from '../../hooks/useIsOnline';

type RowEdit = (rows: AvailabilityRow[]) => AvailabilityRow[];

interface EditorActionsProps {
  saveLabel?: string;
  /** Undefined while the form is incomplete or invalid. */
  saveEdit: RowEdit | undefined;
  /** Offers Delete, after a confirmation. */
  deletion?: { title: string; message: string; edit: RowEdit };
  /** Not called after a failure, so the form stays open with its values. */
  onSaved(): void;
}

export function EditorActions({
  saveLabel = 'Save',
  saveEdit,
  deletion,
  onSaved,
}: EditorActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const save = useEditAvailability();
  const remove = useEditAvailability();
  const [isConfirming, setIsConfirming] = useState(false);

  function submitEdit(mutation: typeof save, edit: RowEdit): void {
    mutation.mutate(({ rows }) => ({ rows: edit(rows) }), { onSuccess: onSaved });
  }

  return (
    <>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message="Reconnect to save this." />
      )}
      <Row style={styles.actions}>
        {deletion && (
          <Button
            label="Delete"
            variant="destructive"
            isDisabled={!isOnline || save.isPending}
            isLoading={remove.isPending}
            onPress={() => setIsConfirming(true)}
            style={styles.button}
          />
        )}
        <Button
          label={saveLabel}
          isDisabled={!isOnline || !saveEdit || remove.isPending}
          isLoading={save.isPending}
          onPress={() => saveEdit && submitEdit(save, saveEdit)}
          style={styles.button}
        />
      </Row>
      {deletion && (
        <ConfirmDialog
          isVisible={isConfirming}
          title={deletion.title}
          message={deletion.message}
          confirmLabel="Yes, delete"
          cancelLabel="Keep"
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            submitEdit(remove, deletion.edit);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 4 },
  button: { flex: 1 },
});
