import { createElement } from 'react';
import { View } from 'react-native';

import { createCallService } from '../../src/services/call/createCallService';
import type { CallDependencies, CallDevices, VideoViewProps } from '../../src/types/services/call';
import { createEmitter } from '../../src/utils/emitter';

import { FakePeerConnection, FakeStream } from './webRtc';

function FakeVideoView(props: VideoViewProps) {
  return createElement(View, { testID: 'video', ...props });
}

/** The real CallService on devices that the test controls. */
export function createFakeCallPlatform() {
  const streams: FakeStream[] = [];
  const peerConnections: FakePeerConnection[] = [];
  const backgroundChanges = createEmitter<boolean>();
  const stopAudioSession = jest.fn();
  const devices = {
    createPeerConnection(configuration) {
      peerConnections.push(new FakePeerConnection(configuration));
      return peerConnections.at(-1) as unknown as RTCPeerConnection;
    },
    getUserMedia: jest.fn(async () => {
      streams.push(new FakeStream());
      return streams.at(-1) as unknown as MediaStream;
    }),
    releaseStream: stream => (stream as unknown as FakeStream).release(),
    startAudioSession: jest.fn(() => stopAudioSession),
    onBackgroundChange: backgroundChanges.subscribe,
  } satisfies CallDevices;

  return {
    createService: (dependencies: CallDependencies) => createCallService(devices, dependencies),
    VideoView: FakeVideoView,
    devices,
    streams,
    peerConnections,
    stopAudioSession,
    setInBackground: backgroundChanges.emit,
  };
}
