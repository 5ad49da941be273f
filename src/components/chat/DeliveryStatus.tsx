import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Outbox } from '../../hooks/queries/outbox';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../services/http/apiError';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { TextButton } from '../TextButton';

import type { ThreadMessage } from './threadMessage';

interface DeliveryStatusProps {
  message: ThreadMessage;
  outbox: Outbox;
  isWritable: boolean;
  onEdit(body: string): void;
}

/** The line below a message that is being sent, has failed or was blocked. */
export function DeliveryStatus(props: DeliveryStatusProps): ReactElement | null {
  const { message, outbox, isWritable, onEdit } = props;
  const { unsent } = message;
  const isOnline = useIsOnline();

  if (message.blockedSpans?.length) {
    return (
      <DeliveryError text="Personal contact details can't be shared.">
        {isWritable && <TextButton label="Edit message" onPress={() => onEdit(message.body)} />}
      </DeliveryError>
    );
  }
  if (unsent?.error) {
    return (
      <DeliveryError text={`Not sent. ${describeError(unsent.error)}`}>
        <TextButton
          label="Delete"
          color="secondary"
          onPress={() => outbox.discardMessage(unsent)}
        />
        {isWritable && (
          <TextButton
            label="Retry"
            isDisabled={!isOnline}
            onPress={() => outbox.retryMessage(unsent)}
          />
        )}
      </DeliveryError>
    );
  }
  return unsent ? <AppText variant="caption">Sending…</AppText> : null;
}

function DeliveryError({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <>
      <Row accessible role="alert" gap={6} style={styles.error}>
        <Icon name="alert-circle-outline" size={16} color="error" />
        <AppText variant="caption" color="error" style={styles.errorText}>
          {text}
        </AppText>
      </Row>
      <Row gap={28} style={styles.actions}>
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  error: { maxWidth: '92%', alignItems: 'flex-start', marginTop: 2 },
  errorText: { flexShrink: 1 },
  actions: { marginTop: -12 },
});
