import notifee from '@notifee/react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';

import { createNativeCallPlatform } from '../../../src/services/native/call';
import { startAudioSession } from '../../../src/services/native/callAudioSession';
import { createFakePlatform } from '../../fakes/platform';
import { FakeStream } from '../../fakes/webRtc';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCView: 'RTCView',
}));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    registerForegroundService: jest.fn(),
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
  },
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function createCall() {
  const { permissions, openSocket } = createFakePlatform();
  return createNativeCallPlatform().createService({
    party: 'artist',
    permissions,
    requestRoomAccess: jest.fn(),
    openRoomSocket: openSocket,
  });
}

test('the foreground service task is registered at startup', () => {
  createNativeCallPlatform();

  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
});

test('leaving releases the native stream', async () => {
  const stream = new FakeStream();
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream as never);
  const call = createCall();
  await call.startPreview();

  call.leave();

  expect(stream.isReleased).toBe(true);
});

test("the library's SecurityError is a capture failure", async () => {
  jest.mocked(mediaDevices.getUserMedia).mockRejectedValue({ name: 'SecurityError' });
  const call = createCall();

  await call.startPreview();

  expect(call.getState().hasCaptureFailed).toBe(true);
});

test('on iOS, the audio session uses video routing and no foreground service', async () => {
  startAudioSession()();

  await waitFor(() => expect(InCallManager.stop).toHaveBeenCalled());
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(notifee.createChannel).not.toHaveBeenCalled();
});

test('on Android, an immediate exit stops the microphone service after it has started', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  startAudioSession()();

  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalled());
  const display = jest.mocked(notifee.displayNotification).mock;
  expect(display.calls[0]![0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [128],
  });
  expect(display.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(notifee.stopForegroundService).mock.invocationCallOrder[0]!,
  );
});

test('on Android, a service that fails to start is still stopped', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.displayNotification).mockRejectedValueOnce(new Error('not allowed'));

  startAudioSession()();

  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalled());
});

function renderInset(remote: boolean) {
  const { VideoView } = createNativeCallPlatform();
  const onFrameSizeChange = jest.fn();
  const stream = { toURL: () => 'stream-1', getVideoTracks: () => [{ remote }] } as never;
  render(<VideoView stream={stream} isMirrored isInset onFrameSizeChange={onFrameSizeChange} />);
  return onFrameSizeChange;
}

test('the inset is drawn above the large video', () => {
  renderInset(false);

  expect(screen.root.props).toMatchObject({
    streamURL: 'stream-1',
    mirror: true,
    objectFit: 'cover',
    zOrder: 1,
  });
});

test.each([
  ['camera', false, { width: 720, height: 1280 }],
  ['remote', true, { width: 1280, height: 720 }],
])('on Android, a landscape %s frame is reported as displayed', (_name, remote, expectedSize) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onFrameSizeChange = renderInset(remote);

  fireEvent(screen.root, 'dimensionsChange', { nativeEvent: { width: 1280, height: 720 } });

  expect(onFrameSizeChange).toHaveBeenCalledWith(expectedSize);
});
