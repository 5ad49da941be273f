import type {
  DeviceRequest,
  UpcomingReminder,
  UpcomingReminderList,
  UserNotification,
  UserNotificationList,
  UserNotificationPage,
} from '../../../src/generated';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/duration';

import { database, defineState } from './database';
import { buildPage, defineRoute } from './routing';

const REMINDER_OFFSETS_MS = [
  ['reminder_24_hours', DAY_MS],
  ['reminder_15_minutes', 15 * MINUTE_MS],
] as const;

export const notificationState = defineState(() => ({
  /** Oldest first. */
  notifications: [] as UserNotification[],
  acknowledgedIds: [] as string[],
  devices: [] as DeviceRequest[],
}));

export function addNotification(fields: Partial<UserNotification> = {}) {
  const notification: UserNotification = {
    id: `notification-${notificationState.notifications.length + 1}`,
    kind: 'booking_requested',
    title: 'New request from Priya',
    body: 'For Tue 12 Jan at 2:00 PM.',
    subjectId: null,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...fields,
  };
  notificationState.notifications.push(notification);
  return notification;
}

function listUpcomingReminders(): UpcomingReminder[] {
  return database.bookings
    .filter(({ status }) => status === 'confirmed')
    .flatMap(booking =>
      REMINDER_OFFSETS_MS.map(([kind, offsetMs]) => ({
        kind,
        title: `Coming up: ${booking.clientFirstName}`,
        body: `Your session is at ${booking.startAt}.`,
        subjectId: booking.id,
        dueAt: new Date(Date.parse(booking.startAt) - offsetMs).toISOString(),
      })),
    )
    .filter(({ dueAt }) => Date.parse(dueAt) > Date.now());
}

export const notificationHandlers = [
  defineRoute<UserNotificationPage>('get', '/notifications', () =>
    buildPage([...notificationState.notifications].reverse()),
  ),
  defineRoute<UserNotificationList>('get', '/notifications/pending', () => ({
    items: notificationState.notifications.filter(
      ({ id, readAt }) => !readAt && !notificationState.acknowledgedIds.includes(id),
    ),
  })),
  defineRoute<UpcomingReminderList>('get', '/notifications/reminders', () => ({
    items: listUpcomingReminders(),
  })),
  defineRoute('post', '/notifications/acknowledge', ({ body }) => {
    notificationState.acknowledgedIds.push(...body.ids);
  }),
  defineRoute('post', '/notifications/read', ({ body }) => {
    notificationState.notifications
      .filter(({ kind }) => !body.kind || kind === body.kind)
      .filter(({ subjectId }) => !body.subjectId || subjectId === body.subjectId)
      .forEach(notification => (notification.readAt ??= new Date().toISOString()));
  }),
  defineRoute('put', '/devices', ({ body }) => {
    notificationState.devices.push(body);
  }),
];
