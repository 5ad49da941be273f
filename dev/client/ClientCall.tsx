import { type ReactElement, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '../../src/components/Button';
import { Screen } from '../../src/components/layout/Screen';
import { ScrollContent } from '../../src/components/layout/ScrollContent';
import { Notice } from '../../src/components/Notice';
import type { ClientBooking } from '../../src/generated';
import { useJoinCall } from '../../src/hooks/queries/calls';
import { CallControl, CallControls } from '../../src/screens/call/CallControls';
import { CallHeader } from '../../src/screens/call/CallHeader';
import { CallLayout } from '../../src/screens/call/CallLayout';
import { CameraPreview } from '../../src/screens/call/CameraPreview';
import { type CallProps, useCall } from '../../src/screens/call/useCall';
import { useStrokes } from '../../src/screens/call/useStrokes';
import { VideoInset } from '../../src/screens/call/VideoInset';
import { VideoStage } from '../../src/screens/call/VideoStage';
import { getLocalSource, getRemoteSource, hasRemoteVideo } from '../../src/screens/call/VideoTile';
import { WaitingPanel } from '../../src/screens/call/WaitingPanel';
import type { CloseReason } from '../../src/types/services/call';
import { NO_ZOOM } from '../../src/utils/videoGeometry';

const CLOSE_MESSAGES: Record<CloseReason, string> = {
  left: 'You left the call.',
  refused: "The room didn't accept your request to join.",
  replaced: 'You joined on another device.',
  roomClosed: 'The room has closed.',
};

interface ClientCallProps {
  booking: ClientBooking;
  onClose(): void;
}

/** Joins as soon as the camera has started. */
export function ClientCall({ booking, onClose }: ClientCallProps): ReactElement {
  const { call, state } = useCall('client', booking.id);
  const { mutate: joinCall, error } = useJoinCall(call, booking.id, true);
  const canJoin = state.localStream !== null && state.connectionState === 'idle';
  useEffect(() => {
    if (canJoin) {
      joinCall();
    }
  }, [canJoin, joinCall]);

  if (state.connectionState !== 'idle' && !state.closeReason) {
    return <ActiveClientCall call={call} state={state} booking={booking} onClose={onClose} />;
  }
  return (
    <Screen>
      <ScrollContent footer={<Button label="Back" variant="secondary" onPress={onClose} />}>
        {state.closeReason ? (
          <Notice message={CLOSE_MESSAGES[state.closeReason]} />
        ) : (
          <CameraPreview call={call} state={state} />
        )}
        <Notice tone="error" message={error?.message} />
      </ScrollContent>
    </Screen>
  );
}

function ActiveClientCall({
  call,
  state,
  booking,
  onClose,
}: CallProps & ClientCallProps): ReactElement {
  const [isSwapped, setIsSwapped] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  const peerName = booking.artistDisplayName;
  const hasVideo = hasRemoteVideo(state);
  // Her own image is enlarged for as long as the artist's strokes are on it.
  const hasStrokes = useStrokes(call).length > 0;
  const isOwnImageLarge = hasVideo && (isSwapped || hasStrokes);
  const localSource = getLocalSource(state);
  const remoteSource = getRemoteSource(state, peerName);

  const stage = (
    <VideoStage
      call={call}
      source={isOwnImageLarge ? localSource : remoteSource}
      fit={hasStrokes ? 'fit' : 'fill'}
      zoom={zoom}
      hasStrokes={isOwnImageLarge}
    />
  );
  return (
    <CallLayout
      stage={hasVideo ? stage : null}
      placeholder={
        <WaitingPanel
          state={state}
          peerId={booking.artistId}
          peerName={peerName}
          noShowAt={booking.noShowAt}
        />
      }
      header={<CallHeader state={state} peerName={peerName} booking={booking} />}
      controls={
        <CallControls call={call} state={state}>
          <CallControl icon="phone-hangup" label="Leave" appearance="end" onPress={onClose} />
        </CallControls>
      }
    >
      <VideoInset
        source={isOwnImageLarge ? remoteSource : localSource}
        onSwap={() => setIsSwapped(!isSwapped)}
      />
    </CallLayout>
  );
}
