import type { Api } from '../../generated';
import type { Unsubscribe } from '../../types/services/device';
import type { EventStream } from '../realtime/eventStream';

import type { LocalNotifier } from './localNotifier';
import { runOnChange } from './runOnChange';

interface Dependencies {
  api: Api;
  events: EventStream;
  notifier: LocalNotifier;
}

/** Keeps the device's scheduled reminders equal to the server's upcoming ones. */
export function startReminderSync({ api, events, notifier }: Dependencies): Unsubscribe {
  // The account's time zone appears in the text of a reminder.
  return runOnChange(events, ['booking', 'account'], async signal => {
    const { items } = (await api.listUpcomingReminders({ signal })).data;
    await notifier.scheduleReminders(items);
  });
}
