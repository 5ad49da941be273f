import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { InitialAvatar } from '../../components/InitialAvatar';
import { Column } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { GUTTER } from '../../config/layout';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { CallState } from '../../types/services/call';
import { formatTimer } from '../../utils/duration';

interface WaitingPanelProps {
  state: CallState;
  peerId: string;
  peerName: string;
  noShowAt: string;
}

function describeWait(
  { connectionState, peer }: CallState,
  peerName: string,
): { title: string; message: string } {
  if (connectionState !== 'waiting') {
    const title = connectionState === 'connecting' ? 'Connecting…' : 'Video paused';
    return { title, message: 'This usually takes a few seconds.' };
  }
  if (!peer) {
    return {
      title: `Waiting for ${peerName}`,
      message: 'The video starts as soon as they join.',
    };
  }
  return {
    title: peer.presence === 'left' ? `${peerName} left the call` : `${peerName} lost connection`,
    message: 'They can rejoin until the room closes.',
  };
}

/** Replaces the large video while the other party's media is not connected. */
export function WaitingPanel({
  state,
  peerId,
  peerName,
  noShowAt,
}: WaitingPanelProps): ReactElement {
  const noShowTimer = useCurrentTime(now => formatTimer(Date.parse(noShowAt) - now));
  const { title, message } = describeWait(state, peerName);
  return (
    <Column gap={8} style={styles.panel}>
      <InitialAvatar id={peerId} name={peerName} size={88} />
      <AppText variant="title" isCentered numberOfLines={2} aria-live="polite">
        {title}
      </AppText>
      <AppText variant="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {state.connectionState === 'waiting' && !state.peer && (
        <Tag icon="timer-sand" tone="warning" label={`No-show in ${noShowTimer}`} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  message: { maxWidth: 260 },
});
