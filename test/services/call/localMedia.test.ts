import { FakeStream } from '../../fakes/webRtc';
import { connectCall, createCall, flushPromises } from '../../helpers/callService';

test.each(['camera', 'microphone'] as const)('a denied %s prevents the join', async name => {
  const { call, platform, devices } = createCall();
  platform.permissions.denied.add(name);

  await call.startPreview();
  call.join(await call.createRoom('booking-1'));

  expect(call.getState()).toMatchObject({ deniedPermissions: [name], connectionState: 'idle' });
  expect(devices.getUserMedia).not.toHaveBeenCalled();
  expect(platform.sockets).toHaveLength(0);
});

test('a denied Bluetooth permission does not prevent the preview', async () => {
  const { call, platform } = createCall();
  platform.permissions.denied.add('bluetooth');

  await call.startPreview();

  expect(call.getState().localStream).not.toBeNull();
});

test('a stream with one track is released and reported as a failure', async () => {
  const { call, devices } = createCall();
  const stream = new FakeStream(['audio']);
  devices.getUserMedia.mockResolvedValueOnce(stream as never);

  await call.startPreview();

  expect(call.getState()).toMatchObject({ hasCaptureFailed: true, localStream: null });
  expect(stream.isReleased).toBe(true);
});

test('a camera that starts after the user has left is released', async () => {
  const { call, devices } = createCall();
  const stream = new FakeStream();
  let resolveCapture = (_stream: never) => {};
  devices.getUserMedia.mockReturnValueOnce(new Promise(resolve => (resolveCapture = resolve)));
  const preview = call.startPreview();
  await flushPromises();

  call.leave();
  resolveCapture(stream as never);
  await preview;

  expect(stream.isReleased).toBe(true);
  expect(call.getState().localStream).toBeNull();
});

test('a mute chosen before the camera starts applies to its stream', async () => {
  const { call, streams } = createCall();
  call.setMuted(true);

  await call.startPreview();

  expect(streams[0]!.tracks.map(track => track.enabled)).toEqual([false, true]);
});

test('switching the camera repeats the resolution', async () => {
  const { call, streams } = await connectCall();

  await call.switchCamera();

  expect(streams[0]!.getVideoTracks()[0]!.applyConstraints).toHaveBeenCalledWith({
    facingMode: 'environment',
    width: 1280,
    height: 720,
    frameRate: 30,
  });
  expect(call.getState().isFrontCamera).toBe(false);
});

test('a failed switch keeps the front camera', async () => {
  const { call, streams } = await connectCall();
  streams[0]!.getVideoTracks()[0]!.applyConstraints.mockRejectedValueOnce(new Error('busy'));

  await expect(call.switchCamera()).rejects.toThrow('busy');

  expect(call.getState().isFrontCamera).toBe(true);
});

test('the background pauses the camera and tells the peer, but keeps the microphone', async () => {
  const { streams, setInBackground, getSocket } = await connectCall();

  setInBackground(true);

  expect(streams[0]!.tracks.map(track => track.enabled)).toEqual([true, false]);
  expect(getSocket().sentMessages.at(-1).status.isCameraOff).toBe(true);
});

test.each([false, true])('the foreground restores isCameraOff=%s', async isCameraOff => {
  const { call, streams, setInBackground } = await connectCall();
  call.setCameraOff(isCameraOff);

  setInBackground(true);
  setInBackground(false);

  expect(streams[0]!.getVideoTracks()[0]!.enabled).toBe(!isCameraOff);
});
