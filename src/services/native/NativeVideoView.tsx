import type { ReactElement } from 'react';
import { type MediaStream as NativeMediaStream, RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from '../../types/services/call';

export function NativeVideoView({
  stream,
  isMirrored,
  isInset,
  onFrameSizeChange,
  style,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as unknown as NativeMediaStream).toURL()}
      mirror={isMirrored}
      objectFit="cover"
      // 2 would cover the controls on Android.
      zOrder={isInset ? 1 : 0}
      onDimensionsChange={({ nativeEvent: { width, height } }) =>
        onFrameSizeChange?.({ width, height })
      }
      style={style}
    />
  );
}
