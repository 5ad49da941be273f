import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { CallNotesSheet } from '../../components/notes/CallNotesSheet';
import type { ArtistBooking } from '../../generated';
import type { ScreenProps } from '../../types/routes';
import { NO_ZOOM, type VideoFit } from '../../utils/videoGeometry';

import { CallBanner } from './CallBanner';
import { CallControl, CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallLayout } from './CallLayout';
import { EndCallGuard } from './EndCallGuard';
import type { CallProps } from './useCall';
import { VideoInset } from './VideoInset';
import { VideoStage } from './VideoStage';
import { getLocalSource, getRemoteSource, hasRemoteVideo } from './VideoTile';
import { VideoTools } from './VideoTools';
import { WaitingPanel } from './WaitingPanel';

/** What one finger does, and whose video is large. */
type StageMode = 'watching' | 'drawing' | 'swapped';

export function ActiveCall({
  call,
  state,
  booking,
}: CallProps & { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Call'>['navigation']>();
  const [mode, setMode] = useState<StageMode>('watching');
  const [fit, setFit] = useState<VideoFit>('fill');
  const [areNotesOpen, setAreNotesOpen] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);

  const peerName = booking.clientFirstName;
  const hasVideo = hasRemoteVideo(state);
  const isSwapped = mode === 'swapped' && hasVideo && !areNotesOpen;
  const localSource = getLocalSource(state);
  const remoteSource = getRemoteSource(state, peerName);

  function swapViews(): void {
    if (hasVideo) {
      zoom.set(NO_ZOOM);
      setMode(isSwapped ? 'watching' : 'swapped');
    }
  }

  const stage = (
    <VideoStage
      call={call}
      source={isSwapped ? localSource : remoteSource}
      fit={fit}
      zoom={zoom}
      hasStrokes={!isSwapped}
      isDrawing={mode === 'drawing'}
    />
  );
  const controls = (
    <CallControls call={call} state={state}>
      <CallControl
        icon="palette-outline"
        label="Notes"
        unreadCount={booking.unreadCount}
        onPress={() => setAreNotesOpen(true)}
      />
      <CallControl
        icon="phone-hangup"
        label="End"
        appearance="end"
        onPress={() => navigation.replace('PostSession', { bookingId: booking.id })}
      />
    </CallControls>
  );

  return (
    <>
      <CallLayout
        isCompact={areNotesOpen}
        stage={hasVideo ? stage : null}
        placeholder={
          <WaitingPanel
            state={state}
            peerId={booking.clientId}
            peerName={peerName}
            noShowAt={booking.noShowAt}
          />
        }
        header={
          <CallHeader state={state} peerName={peerName} booking={booking}>
            {mode === 'drawing' && hasVideo && !areNotesOpen && (
              <CallBanner icon="draw" message="Draw to show where it goes" />
            )}
          </CallHeader>
        }
        controls={controls}
      >
        {hasVideo && (
          <VideoTools
            isDrawing={mode === 'drawing'}
            fit={fit}
            zoom={zoom}
            onDrawingChange={isDrawing => setMode(isDrawing ? 'drawing' : 'watching')}
            onFitChange={setFit}
          />
        )}
        <VideoInset source={isSwapped ? remoteSource : localSource} onSwap={swapViews} />
      </CallLayout>
      <CallNotesSheet
        booking={booking}
        isVisible={areNotesOpen}
        onClose={() => setAreNotesOpen(false)}
      />
      <EndCallGuard booking={booking} />
    </>
  );
}
