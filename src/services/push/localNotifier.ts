import type { UpcomingReminder } from '../../generated';
import type { KeyValueStorage } from '../../types/services/device';
import type { NotificationTarget, PushMessage, PushPlatform } from '../../types/services/push';
import { SECOND_MS } from '../../utils/duration';
import type { ServerClock } from '../serverClock';

const HANDLED_IDS_KEY = 'handled-notification-ids';
const MAX_HANDLED_ID_COUNT = 300;
// The system refuses a timestamp that has passed by the time the call arrives.
const MIN_SCHEDULE_DELAY_MS = 2 * SECOND_MS;

export interface LocalNotifier {
  /** Displays `message` unless this device already has, from the server or from its schedule. */
  displayOnce(message: PushMessage): Promise<void>;
  /** Makes `reminders` the only scheduled notifications. */
  scheduleReminders(reminders: UpcomingReminder[]): Promise<void>;
  clear(): Promise<void>;
}

interface Dependencies {
  push: PushPlatform;
  plainStorage: KeyValueStorage;
  clock: ServerClock;
}

/** A scheduled reminder and the server's notification of it have the same id on the device. */
function getReminderId({ kind, subjectId }: NotificationTarget): string {
  return `${kind}:${subjectId}`;
}

export function createLocalNotifier({ push, plainStorage, clock }: Dependencies): LocalNotifier {
  // The JSON of each reminder scheduled by this process, to skip those that have not changed.
  const scheduledContents = new Map<string, string>();
  let lastUpdate: Promise<unknown> = Promise.resolve();

  /** Runs updates one at a time on the stored ids of all displayed and scheduled messages. */
  function updateHandledIds(update: (handledIds: Set<string>) => Promise<void>): Promise<void> {
    const result = lastUpdate.then(async () => {
      const storedValue = await plainStorage.getItem(HANDLED_IDS_KEY);
      const handledIds = new Set<string>(JSON.parse(storedValue ?? '[]'));
      try {
        await update(handledIds);
      } finally {
        const recentIds = [...handledIds].slice(-MAX_HANDLED_ID_COUNT);
        await plainStorage.setItem(HANDLED_IDS_KEY, JSON.stringify(recentIds));
      }
    });
    // The caller receives the rejection; the next update only waits for completion.
    lastUpdate = result.catch(() => undefined);
    return result;
  }

  async function cancelReminder(id: string, handledIds: Set<string>): Promise<void> {
    await push.cancelScheduled(id);
    scheduledContents.delete(id);
    handledIds.delete(id);
  }

  async function scheduleReminder(
    reminder: UpcomingReminder,
    handledIds: Set<string>,
  ): Promise<void> {
    const id = getReminderId(reminder);
    const content = JSON.stringify(reminder);
    const delayMs = Date.parse(reminder.dueAt) - clock.getTime();
    if (delayMs >= MIN_SCHEDULE_DELAY_MS && scheduledContents.get(id) !== content) {
      await push.schedule({ ...reminder, id }, Date.now() + delayMs);
      scheduledContents.set(id, content);
      handledIds.add(id);
    }
  }

  return {
    displayOnce: message =>
      updateHandledIds(async handledIds => {
        const id = message.kind.startsWith('reminder_') ? getReminderId(message) : message.id;
        // Android's alarms are inexact, so the server's reminder can arrive before the device's.
        if ((await push.listScheduledIds()).includes(id)) {
          await cancelReminder(id, handledIds);
        }
        if (!handledIds.has(id)) {
          await push.display({ ...message, id });
          handledIds.add(id);
        }
      }),

    scheduleReminders: reminders =>
      updateHandledIds(async handledIds => {
        const upcomingIds = reminders.map(getReminderId);
        for (const id of await push.listScheduledIds()) {
          if (!upcomingIds.includes(id)) {
            await cancelReminder(id, handledIds);
          }
        }
        for (const reminder of reminders) {
          await scheduleReminder(reminder, handledIds);
        }
      }),

    clear: () =>
      updateHandledIds(async handledIds => {
        await push.cancelAll();
        scheduledContents.clear();
        handledIds.clear();
      }),
  };
}
