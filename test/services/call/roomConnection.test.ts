import { buildRoomEvent, ROOM_ACCESS } from '../../fakes/server/calls';
import { connectCall, flushPromises, joinCall } from '../../helpers/callService';

const CANDIDATE = { kind: 'candidate', candidate: 'candidate:1', sdpMid: '0' } as const;

test('the artist waits, and offers through the relay when the client arrives', async () => {
  const { call, receiveEvent, getSentSignals, getPeerConnection } = await joinCall();
  const states: string[] = [];
  call.onConnectionState(state => states.push(state));

  await receiveEvent({ type: 'room', peer: null });
  await receiveEvent(buildRoomEvent());
  getPeerConnection().connectMedia();

  expect(states).toEqual(['waiting', 'connecting', 'connected']);
  expect(getSentSignals()).toMatchObject([{ kind: 'offer', offerIndex: 0 }]);
  expect(getPeerConnection().configuration).toMatchObject({
    iceTransportPolicy: 'relay',
    iceServers: ROOM_ACCESS.iceServers,
  });
});

test('the client answers, and adds a candidate only after the offer is applied', async () => {
  const { receiveEvent, getSocket, getSentSignals, getPeerConnection } = await joinCall('client');
  await receiveEvent(buildRoomEvent());
  const offer = { kind: 'offer', peerConnectionId: 'link', offerIndex: 3, sdp: 'sdp' };

  getSocket().receiveMessage({ type: 'signal', signal: offer });
  await receiveEvent({ type: 'signal', signal: { ...CANDIDATE, peerConnectionId: 'link' } });

  const { addIceCandidate, setLocalDescription } = getPeerConnection();
  expect(getSentSignals()).toEqual([{ ...offer, kind: 'answer', sdp: 'answer-sdp' }]);
  expect(addIceCandidate.mock.invocationCallOrder[0]).toBeGreaterThan(
    setLocalDescription.mock.invocationCallOrder[0]!,
  );
});

test('signals for an earlier offer or another peer connection are ignored', async () => {
  const { receiveEvent, getSentSignals, getPeerConnection } = await connectCall();
  const answer = { ...getSentSignals()[0], kind: 'answer', offerIndex: 7 };

  await receiveEvent({ type: 'signal', signal: answer });
  await receiveEvent({ type: 'signal', signal: { ...CANDIDATE, peerConnectionId: 'other' } });

  expect(getPeerConnection().setRemoteDescription).not.toHaveBeenCalled();
  expect(getPeerConnection().addIceCandidate).not.toHaveBeenCalled();
});

test('a negotiated call prefers resolution over frame rate', async () => {
  const { getPeerConnection, getSentSignals, receiveEvent } = await connectCall();

  await receiveEvent({ type: 'signal', signal: { ...getSentSignals()[0], kind: 'answer' } });

  expect(getPeerConnection().senders[1].setParameters).toHaveBeenCalledWith({
    degradationPreference: 'maintain-resolution',
  });
});

test('a lost socket rejoins with its state and keeps the media', async () => {
  const { call, getSocket, receiveEvent, peerConnections, getSentSignals } = await connectCall();
  const { instanceId } = getSocket().sentMessages[0];
  getSocket().dropConnection();
  expect(call.getState().connectionState).toBe('reconnecting');
  call.setMuted(true);

  await jest.advanceTimersByTimeAsync(250);
  getSocket().acceptConnection();
  await receiveEvent(buildRoomEvent());

  expect(getSocket().sentMessages[0]).toMatchObject({
    instanceId,
    status: { isMuted: true, isMediaConnected: true },
  });
  expect(call.getState().connectionState).toBe('connected');
  expect([peerConnections.length, getSentSignals()]).toEqual([1, []]);
});

test('a lost media path restarts ICE until it is back', async () => {
  const { call, getPeerConnection, receiveEvent } = await connectCall();

  getPeerConnection().changeState('disconnected');
  await jest.advanceTimersByTimeAsync(3000);
  expect(call.getState().connectionState).toBe('reconnecting');
  getPeerConnection().changeState('connected');
  await receiveEvent({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(3000);

  const restartFlags = getPeerConnection().createOffer.mock.calls.map(
    ([{ iceRestart }]) => iceRestart,
  );
  expect(restartFlags).toEqual([false, true, true]);
});

test('a failed peer connection is replaced', async () => {
  const { getPeerConnection, peerConnections } = await connectCall();

  getPeerConnection().changeState('failed');
  await flushPromises();

  expect(peerConnections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("the client's restarted app gets a new peer connection at once", async () => {
  const { receiveEvent, peerConnections } = await connectCall();

  await receiveEvent(buildRoomEvent({ connectionId: 'connection-2', instanceId: 'instance-2' }));

  expect(peerConnections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("the client's lost socket does not interrupt connected media", async () => {
  const { call, receiveEvent } = await connectCall();

  await receiveEvent(buildRoomEvent({ presence: 'disconnected' }));

  expect(call.getState().connectionState).toBe('connected');
});

test.each([
  [4409, 'replaced'],
  [4410, 'roomClosed'],
  [4401, 'roomClosed'],
  [undefined, 'left'],
])('close code %s releases everything, with the reason %s', async (code, closeReason) => {
  const fixture = await connectCall();
  const { call, getSocket, getPeerConnection } = fixture;

  if (code) {
    getSocket().dropConnection(code);
  }
  call.leave();
  getPeerConnection().changeState('closed');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(call.getState()).toMatchObject({ connectionState: 'closed', closeReason });
  expect([fixture.streams[0]!.isReleased, getPeerConnection().isClosed]).toEqual([true, true]);
  expect(fixture.stopAudioSession).toHaveBeenCalledTimes(1);
  expect(fixture.platform.sockets.map(({ readyState }) => readyState)).toEqual([3]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a token that was never accepted is a refusal', async () => {
  const { call, getSocket } = await joinCall();

  getSocket().dropConnection(4401);

  expect(call.getState().closeReason).toBe('refused');
});
