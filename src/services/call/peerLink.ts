import type { DescriptionSignal, SignalMessage } from '../../generated';
import type { AnnotationPoint, ConnectionQuality } from '../../types/services/call';

import { decodeAnnotation, encodeAnnotation } from './annotationMessage';
import { monitorQuality } from './qualityMonitor';

export type Signal = SignalMessage['signal'];

// Without this extension the sender rotates the pixels. With it, react-native-webrtc on Android
// reports the size of the unrotated frame, and an upright phone's video would count as landscape.
const VIDEO_ORIENTATION_LINE = /^a=extmap:\S+ urn:3gpp:video-orientation\r\n/gm;

export interface PeerLinkEvents {
  onSignal(signal: Signal): void;
  onRemoteStream(stream: MediaStream): void;
  onQuality(quality: ConnectionQuality): void;
  onAnnotation(point: AnnotationPoint): void;
  onStateChange(): void;
}

/** One RTCPeerConnection, with its signalling and its data channel. */
export interface PeerLink {
  id: string;
  getState(): RTCPeerConnectionState;
  /** Every offer after the first restarts ICE. */
  sendOffer(): void;
  handleSignal(signal: Signal): void;
  sendAnnotation(point: AnnotationPoint): void;
  close(): void;
}

export function createPeerLink(
  id: string,
  connection: RTCPeerConnection,
  localStream: MediaStream,
  events: PeerLinkEvents,
): PeerLink {
  // react-native-webrtc emits events after close(), unlike a browser.
  let isClosed = false;
  let offerIndex = -1;
  let operations = Promise.resolve();

  localStream.getTracks().forEach(track => connection.addTrack(track, localStream));
  const channel = connection.createDataChannel('annotation', { negotiated: true, id: 0 });
  const stopQualityMonitor = monitorQuality(connection, events.onQuality);

  /** A failed operation leaves the link unconnected, and the offerer's timeout then retries. */
  function enqueueOperation(operation: () => Promise<void>): void {
    operations = operations.then(() => (isClosed ? undefined : operation())).catch(() => undefined);
  }

  /** Sends before applying, so that no candidate can overtake its description. */
  async function publishDescription(
    kind: DescriptionSignal['kind'],
    { sdp = '' }: RTCSessionDescriptionInit,
  ): Promise<void> {
    if (!isClosed) {
      const sentSdp = sdp.replace(VIDEO_ORIENTATION_LINE, '');
      events.onSignal({ kind, peerConnectionId: id, offerIndex, sdp: sentSdp });
      await connection.setLocalDescription({ type: kind, sdp });
    }
  }

  async function applySignal(signal: Signal): Promise<void> {
    if (signal.kind === 'candidate') {
      await connection.addIceCandidate({ candidate: signal.candidate, sdpMid: signal.sdpMid });
    } else if (signal.kind === 'offer') {
      offerIndex = signal.offerIndex;
      await connection.setRemoteDescription({ type: 'offer', sdp: signal.sdp });
      await publishDescription('answer', await connection.createAnswer());
      await preferResolution();
    } else if (signal.offerIndex === offerIndex) {
      await connection.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
      await preferResolution();
    }
  }

  /** On a slow network the frame rate drops, and faces stay sharp. */
  async function preferResolution(): Promise<void> {
    const sender = connection.getSenders().find(({ track }) => track?.kind === 'video');
    if (sender) {
      // Modified in place: react-native-webrtc's parameters are a class instance with toJSON.
      const parameters = sender.getParameters();
      parameters.degradationPreference = 'maintain-resolution';
      await sender.setParameters(parameters);
    }
  }

  connection.onicecandidate = ({ candidate: iceCandidate }) => {
    if (!isClosed && iceCandidate?.candidate) {
      const { candidate, sdpMid } = iceCandidate;
      events.onSignal({ kind: 'candidate', peerConnectionId: id, candidate, sdpMid: sdpMid ?? '' });
    }
  };
  connection.ontrack = ({ track, streams: [stream] }) => {
    if (!isClosed && stream && track.kind === 'video') {
      events.onRemoteStream(stream);
    }
  };
  connection.onconnectionstatechange = () => {
    if (!isClosed) {
      events.onStateChange();
    }
  };
  channel.onmessage = ({ data }) => {
    const point = decodeAnnotation(data);
    if (!isClosed && point) {
      events.onAnnotation(point);
    }
  };

  return {
    id,
    getState: () => connection.connectionState,
    sendOffer: () =>
      enqueueOperation(async () => {
        offerIndex += 1;
        const offer = await connection.createOffer({ iceRestart: offerIndex > 0 });
        await publishDescription('offer', offer);
      }),
    handleSignal: signal => enqueueOperation(() => applySignal(signal)),
    sendAnnotation(point) {
      if (channel.readyState === 'open') {
        channel.send(encodeAnnotation(point));
      }
    },
    close() {
      isClosed = true;
      stopQualityMonitor();
      connection.close();
    },
  };
}
