import type { CallDevices } from '../../src/types/services/call';
import { REAL_CAMERA_KEY } from '../callSettings';

import { createPortraitStream } from './portraitCamera';

/** A video element must not play the audio of these streams back to their speaker. */
export const localStreams = new WeakSet<MediaStream>();

async function captureStream(constraints: MediaStreamConstraints): Promise<MediaStream> {
  if (!localStorage.getItem(REAL_CAMERA_KEY)) {
    return createPortraitStream();
  }
  return navigator.mediaDevices
    .getUserMedia(constraints)
    .catch(error =>
      error.name === 'NotFoundError' ? createPortraitStream() : Promise.reject(error),
    );
}

export const browserCallDevices: CallDevices = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  async getUserMedia(constraints) {
    const stream = await captureStream(constraints);
    localStreams.add(stream);
    return stream;
  },
  releaseStream: stream => stream.getTracks().forEach(track => track.stop()),
  startAudioSession: () => () => undefined,
  // A hidden tab keeps its camera, so that the two parties can be tried in two tabs.
  onBackgroundChange: () => () => undefined,
};
