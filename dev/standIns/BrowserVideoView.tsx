import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { VideoViewProps } from '../../src/types/services/call';

import { localStreams } from './callDevices';

export function BrowserVideoView({
  stream,
  isMirrored,
  onFrameSizeChange,
  style,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = stream;
    }
  }, [stream]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        playsInline
        muted={localStreams.has(stream)}
        onResize={({ currentTarget: video }) =>
          onFrameSizeChange?.({ width: video.videoWidth, height: video.videoHeight })
        }
        style={{
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          transform: isMirrored ? 'scaleX(-1)' : undefined,
        }}
      />
    </View>
  );
}
