import { AppState } from 'react-native';
import {
  mediaDevices,
  type MediaStream as NativeMediaStream,
  RTCPeerConnection as NativePeerConnection,
} from 'react-native-webrtc';

import type { CallDevices, CallPlatform } from '../../types/services/call';
import { createCallService } from '../call/createCallService';

import { registerCallForegroundService, startAudioSession } from './callAudioSession';
import { NativeVideoView } from './NativeVideoView';

type NativeConstraints = Parameters<typeof mediaDevices.getUserMedia>[0];
type NativeConfiguration = ConstructorParameters<typeof NativePeerConnection>[0];

// The library declares its own types for the subset of the W3C API that the call uses.
const nativeDevices: CallDevices = {
  createPeerConnection: configuration =>
    new NativePeerConnection(configuration as NativeConfiguration) as unknown as RTCPeerConnection,
  getUserMedia: constraints =>
    mediaDevices.getUserMedia(constraints as NativeConstraints) as unknown as Promise<MediaStream>,
  // track.stop() would only disable the tracks.
  releaseStream: stream => (stream as unknown as NativeMediaStream).release(),
  startAudioSession,
  onBackgroundChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'background'),
    );
    return () => subscription.remove();
  },
};

export function createNativeCallPlatform(): CallPlatform {
  registerCallForegroundService();
  return {
    createService: dependencies => createCallService(nativeDevices, dependencies),
    VideoView: NativeVideoView,
  };
}
