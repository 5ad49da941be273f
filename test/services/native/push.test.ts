import type * as Notifee from '@notifee/react-native';

import type * as PushAdapter from '../../../src/services/native/push';
import type { PushMessage } from '../../../src/types/services/push';
import { HOUR_MS } from '../../../src/utils/duration';

const TARGET = { kind: 'booking_requested', subjectId: 'booking-1' } as const;
const MESSAGE: PushMessage = { ...TARGET, id: 'message-1', title: 'From <Al> & Jo', body: 'Body' };

/** Replaces only the native module, so the library's validation for `os` runs. */
function loadAdapter(os: 'ios' | 'android') {
  const createNativeMethod = () => jest.fn().mockResolvedValue(null);
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: createNativeMethod(),
    displayNotification: createNativeMethod(),
    createTriggerNotification: createNativeMethod(),
    getNotificationSettings: createNativeMethod(),
    requestPermission: createNativeMethod(),
    getInitialNotification: createNativeMethod(),
  };
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  NativeModules.NotifeeApiModule = native;
  Platform.OS = os;
  const library = jest.requireActual<typeof Notifee>('@notifee/react-native');
  const registrations = [
    jest.spyOn(library.default, 'onBackgroundEvent'),
    jest.spyOn(library.default, 'onForegroundEvent'),
  ];
  const adapter = jest.requireActual<typeof PushAdapter>('../../../src/services/native/push');
  const push = adapter.createNativePushPlatform();

  async function displayMessage() {
    await push.display(MESSAGE);
    return native.displayNotification.mock.calls[0][0];
  }
  const eventHandlers = registrations.map(({ mock }) => mock.calls[0]![0]);
  return { push, native, library, displayMessage, eventHandlers };
}

test('iOS receives the title as typed', async () => {
  const notification = await loadAdapter('ios').displayMessage();

  expect(notification).toMatchObject({ id: 'message-1', title: 'From <Al> & Jo' });
});

test('Android receives an HTML-escaped title on a channel that exists', async () => {
  const { displayMessage, native } = loadAdapter('android');

  const notification = await displayMessage();

  expect(notification.title).toBe('From &lt;Al> &amp; Jo');
  expect(notification.android.channelId).toBe(native.createChannel.mock.calls[0][0].id);
});

test('a reminder uses an inexact alarm that is allowed while idle', async () => {
  const { push, native, library } = loadAdapter('android');
  const timestamp = Date.now() + HOUR_MS;

  await push.schedule({ ...MESSAGE, subjectId: null }, timestamp);

  expect(native.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp,
    alarmManager: { type: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('authorization status %s resolves %s', async (statusName, expected) => {
  const { push, native, library } = loadAdapter('ios');
  const settings = { authorizationStatus: library.AuthorizationStatus[statusName] };
  native.getNotificationSettings.mockResolvedValue(settings);
  native.requestPermission.mockResolvedValue(settings);

  expect(await push.checkPermission()).toBe(expected);
  expect(await push.requestPermission()).toBe(expected);
});

test('a press reported by all three sources reaches the listener once', async () => {
  const { push, native, library, displayMessage, eventHandlers } = loadAdapter('ios');
  const notification = await displayMessage();
  native.getInitialNotification.mockResolvedValue({ notification });
  const listener = jest.fn();

  push.onPress(listener);
  for (const handleEvent of eventHandlers) {
    await handleEvent({ type: library.EventType.PRESS, detail: { notification } });
  }

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('the press that launched the app reaches the listener', async () => {
  const { push, native, displayMessage } = loadAdapter('android');
  native.getInitialNotification.mockResolvedValue({ notification: await displayMessage() });

  await expect(new Promise(resolve => push.onPress(resolve))).resolves.toEqual(TARGET);
});

test("a dismissal, and a press on the call's notification, are ignored", async () => {
  const { push, library, displayMessage, eventHandlers } = loadAdapter('android');
  const notification = await displayMessage();
  const listener = jest.fn();
  push.onPress(listener);

  for (const handleEvent of eventHandlers) {
    await handleEvent({ type: library.EventType.DISMISSED, detail: { notification } });
    await handleEvent({ type: library.EventType.PRESS, detail: { notification: { id: 'call' } } });
  }

  expect(listener).not.toHaveBeenCalled();
});
