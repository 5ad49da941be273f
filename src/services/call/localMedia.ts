import type { CallDevices, CapturePermission } from '../../types/services/call';
import type { Permissions, Unsubscribe } from '../../types/services/device';

import type { CallStore } from './callStore';

const CAPTURE_PERMISSIONS: CapturePermission[] = ['camera', 'microphone'];

export interface LocalMedia {
  start(): Promise<void>;
  switchCamera(): Promise<void>;
  stop(): void;
}

/** Always complete: react-native-webrtc resets every constraint that is omitted. */
export function buildVideoConstraints(isFrontCamera: boolean): MediaTrackConstraints {
  const facingMode = isFrontCamera ? 'user' : 'environment';
  return { facingMode, width: 1280, height: 720, frameRate: 30 };
}

/** Owns the camera and the microphone, and keeps their tracks in step with `store`. */
export function createLocalMedia(
  devices: CallDevices,
  permissions: Permissions,
  store: CallStore,
): LocalMedia {
  // Incremented by stop, so that a start still in flight releases its stream.
  let generation = 0;
  let unsubscribeFromBackground: Unsubscribe | undefined;

  store.subscribe(() => {
    const { localStream, isMuted, isCameraOff, isInBackground } = store.getState();
    localStream?.getTracks().forEach(track => {
      track.enabled = track.kind === 'audio' ? !isMuted : !isCameraOff && !isInBackground;
    });
  });

  async function requestPermissions(): Promise<CapturePermission[]> {
    const deniedPermissions: CapturePermission[] = [];
    // One at a time: Android drops a request made while another prompt is open.
    for (const name of CAPTURE_PERMISSIONS) {
      if (!(await permissions.request(name))) {
        deniedPermissions.push(name);
      }
    }
    if (deniedPermissions.length === 0) {
      // Optional: without it, Android does not route audio to a Bluetooth headset.
      await permissions.request('bluetooth');
    }
    return deniedPermissions;
  }

  async function captureStream(): Promise<MediaStream | null> {
    const constraints = { audio: true, video: buildVideoConstraints(true) };
    const stream = await devices.getUserMedia(constraints).catch(() => null);
    // react-native-webrtc resolves with one track when only one device is available.
    if (stream && (stream.getAudioTracks().length === 0 || stream.getVideoTracks().length === 0)) {
      devices.releaseStream(stream);
      return null;
    }
    return stream;
  }

  function stop(): void {
    generation += 1;
    unsubscribeFromBackground?.();
    unsubscribeFromBackground = undefined;
    const { localStream } = store.getState();
    store.update({ localStream: null, isInBackground: false });
    if (localStream) {
      devices.releaseStream(localStream);
    }
  }

  return {
    stop,
    async start() {
      stop();
      const startGeneration = generation;
      const deniedPermissions = await requestPermissions();
      if (generation !== startGeneration) {
        return;
      }
      store.update({ deniedPermissions, hasCaptureFailed: false });
      if (deniedPermissions.length > 0) {
        return;
      }
      const localStream = await captureStream();
      if (generation === startGeneration) {
        unsubscribeFromBackground = devices.onBackgroundChange(isInBackground =>
          store.update({ isInBackground }),
        );
        store.update({ localStream, hasCaptureFailed: !localStream, isFrontCamera: true });
      } else if (localStream) {
        devices.releaseStream(localStream);
      }
    },
    async switchCamera() {
      const { localStream, isFrontCamera } = store.getState();
      const [track] = localStream?.getVideoTracks() ?? [];
      if (track) {
        await track.applyConstraints(buildVideoConstraints(!isFrontCamera));
        store.update({ isFrontCamera: !isFrontCamera });
      }
    },
  };
}
