import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Stack';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Not now', onConfirm, onCancel } = props;

  useEffect(() => {
    if (props.isVisible) {
      Keyboard.dismiss();
    }
  }, [props.isVisible]);

  return (
    <Portal>
      <Dialog visible={props.isVisible} onDismiss={onCancel} style={styles.dialog}>
        <Column role="alertdialog" aria-label={title} gap={8} style={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="secondary" style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={props.isDestructive ? 'destructive' : 'primary'}
            isLoading={props.isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </Column>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet, borderWidth: 1, borderColor: colors.border },
  content: { paddingHorizontal: 20, paddingBottom: 20 },
  message: { marginBottom: 12 },
});
