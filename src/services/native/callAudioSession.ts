import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { colors } from '../../config/colors';
import type { Unsubscribe } from '../../types/services/device';

const ONGOING_CALL_ID = 'ongoing-call';

// Serializes start and stop, so that a quick exit cannot leave the service running.
let serviceOperations = Promise.resolve();

function enqueueServiceOperation(operation: () => Promise<void>): void {
  if (Platform.OS === 'android') {
    // Without the service, the call still works while the app is visible.
    serviceOperations = serviceOperations.then(operation).catch(() => undefined);
  }
}

/** Android mutes the microphone of a background app that has no foreground service. */
async function startForegroundService(): Promise<void> {
  const channelId = await notifee.createChannel({
    id: ONGOING_CALL_ID,
    name: 'Session in progress',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: ONGOING_CALL_ID,
    title: 'Session in progress',
    body: 'Tap to return to your call.',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.accent,
      ongoing: true,
      autoCancel: false,
      pressAction: { id: 'default' },
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
    },
  });
}

/** The task never resolves. It keeps JavaScript timers running until the service is stopped. */
export function registerCallForegroundService(): void {
  notifee.registerForegroundService(() => new Promise(() => undefined));
}

export function startAudioSession(): Unsubscribe {
  // `video` keeps the screen on, and selects a headset when one is connected or else the speaker.
  InCallManager.start({ media: 'video' });
  enqueueServiceOperation(startForegroundService);
  return () => {
    InCallManager.stop();
    enqueueServiceOperation(() => notifee.stopForegroundService());
  };
}
