import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '../../config/colors';
import type { NotificationTarget, PushMessage, PushPlatform } from '../../types/services/push';
import { createPressBuffer } from '../push/pressBuffer';

const CHANNEL = {
  id: 'updates',
  name: 'Requests, reminders and messages',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Notifee parses the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function buildNotification(message: PushMessage): Promise<Notification> {
  await notifee.createChannel(CHANNEL);
  const target: NotificationTarget = { kind: message.kind, subjectId: message.subjectId };
  return {
    id: message.id,
    title: escapeText(message.title),
    body: escapeText(message.body),
    data: { target: JSON.stringify(target) },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.accent,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNativePushPlatform(): PushPlatform {
  const presses = createPressBuffer();

  function reportPress(notification: Notification | undefined): void {
    // The ongoing call's notification has no target.
    if (notification?.id && typeof notification.data?.target === 'string') {
      presses.report(notification.id, JSON.parse(notification.data.target));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    checkPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    async display(message) {
      await notifee.displayNotification(await buildNotification(message));
    },
    async schedule(message, timestamp) {
      await notifee.createTriggerNotification(await buildNotification(message), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // An exact alarm needs a permission that Google Play restricts.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      return presses.subscribe(listener);
    },
  };
}
