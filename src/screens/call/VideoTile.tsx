import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { colors } from '../../config/colors';
import { useServices } from '../../hooks/useServices';
import type { CallState, VideoViewProps } from '../../types/services/call';

export interface VideoSource {
  stream: MediaStream | null;
  /** Read by screen readers. */
  label: string;
  isMirrored: boolean;
  /** Covers the video. */
  placeholder?: { icon: IconName; message: string };
}

export function getLocalSource(state: CallState): VideoSource {
  return {
    stream: state.localStream,
    label: 'Your video',
    isMirrored: state.isFrontCamera,
    placeholder: state.isCameraOff
      ? { icon: 'video-off', message: 'Your camera is off' }
      : undefined,
  };
}

export function getRemoteSource(state: CallState, peerName: string): VideoSource {
  return {
    stream: state.remoteStream,
    label: `${peerName}'s video`,
    isMirrored: false,
    placeholder: state.peer?.isCameraOff
      ? { icon: 'video-off', message: `${peerName}'s camera is off` }
      : undefined,
  };
}

/** The last frame stays on screen during a reconnection. */
export function hasRemoteVideo({ remoteStream, connectionState }: CallState): boolean {
  return remoteStream !== null && connectionState !== 'waiting';
}

interface VideoTileProps extends Pick<VideoViewProps, 'isInset' | 'onFrameSizeChange'> {
  source: VideoSource;
}

/** Fills its parent. The video stays mounted under a placeholder, so that its audio continues. */
export function VideoTile({ source, ...viewProps }: VideoTileProps): ReactElement {
  const { VideoView } = useServices().call;
  const { stream, label, isMirrored, placeholder } = source;
  return (
    <>
      {stream && (
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <VideoView
            stream={stream}
            isMirrored={isMirrored}
            style={StyleSheet.absoluteFill}
            {...viewProps}
          />
        </View>
      )}
      {placeholder && (
        <Column gap={8} style={styles.placeholder}>
          <Icon name={placeholder.icon} size={viewProps.isInset ? 28 : 44} color="secondary" />
          {!viewProps.isInset && (
            <AppText color="secondary" isCentered style={styles.message}>
              {placeholder.message}
            </AppText>
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  message: { maxWidth: 260 },
});
