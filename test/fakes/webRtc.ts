function createFakeTrack(kind: string) {
  return { kind, enabled: true, applyConstraints: jest.fn(async () => {}) };
}

export class FakeStream {
  isReleased = false;
  tracks: ReturnType<typeof createFakeTrack>[];

  constructor(kinds = ['audio', 'video']) {
    this.tracks = kinds.map(createFakeTrack);
  }

  getTracks = () => this.tracks;
  getAudioTracks = () => this.tracks.filter(({ kind }) => kind === 'audio');
  getVideoTracks = () => this.tracks.filter(({ kind }) => kind === 'video');

  release() {
    this.isReleased = true;
  }
}

/** Like react-native-webrtc's, it keeps its state and handlers after `close`. */
export class FakePeerConnection {
  connectionState = 'new';
  isClosed = false;
  senders: any[] = [];
  channel = { readyState: 'open', send: jest.fn(), onmessage: (_event: { data: unknown }) => {} };
  onconnectionstatechange = () => {};
  ontrack = (_event: unknown) => {};

  createOffer = jest.fn(async (_options: RTCOfferOptions) => ({ type: 'offer', sdp: 'offer-sdp' }));
  createAnswer = jest.fn(async () => ({ type: 'answer', sdp: 'answer-sdp' }));
  setLocalDescription = jest.fn(async () => {});
  setRemoteDescription = jest.fn(async () => {});
  addIceCandidate = jest.fn(async () => {});
  getStats = jest.fn(async () => new Map());
  getSenders = () => this.senders;
  createDataChannel = () => this.channel;

  constructor(readonly configuration: RTCConfiguration) {}

  addTrack(track: unknown) {
    this.senders.push({ track, getParameters: () => ({}), setParameters: jest.fn() });
  }

  close() {
    this.isClosed = true;
  }

  changeState(state: RTCPeerConnectionState) {
    this.connectionState = state;
    this.onconnectionstatechange();
  }

  connectMedia() {
    this.ontrack({ track: { kind: 'video' }, streams: [new FakeStream()] });
    this.changeState('connected');
  }
}
