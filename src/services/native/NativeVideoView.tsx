import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { type MediaStream as NativeMediaStream, RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from '../../types/services/call';
import type { Size } from '../../utils/videoGeometry';

/** Android reports a camera frame before its rotation. The app is locked to portrait. */
function getUprightSize(stream: NativeMediaStream, { width, height }: Size): Size {
  const isLocal = stream.getVideoTracks().some(track => !track.remote);
  const isRotated = Platform.OS === 'android' && isLocal && width > height;
  return isRotated ? { width: height, height: width } : { width, height };
}

export function NativeVideoView({
  stream,
  isMirrored,
  isInset,
  onFrameSizeChange,
  style,
}: VideoViewProps): ReactElement {
  const nativeStream = stream as unknown as NativeMediaStream;
  return (
    <RTCView
      streamURL={nativeStream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      // 2 would cover the controls on Android.
      zOrder={isInset ? 1 : 0}
      onDimensionsChange={event =>
        onFrameSizeChange?.(getUprightSize(nativeStream, event.nativeEvent))
      }
      style={style}
    />
  );
}
