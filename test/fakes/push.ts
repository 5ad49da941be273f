import { createPressBuffer } from '../../src/services/push/pressBuffer';
import type { PushMessage, PushPlatform } from '../../src/types/services/push';

/** Records what the app displays and schedules, and emits presses. */
export function createFakePushPlatform() {
  const presses = createPressBuffer();
  const permission = { isGranted: true, isGrantedOnRequest: false };
  const displayed: PushMessage[] = [];
  const scheduled = new Map<string, { message: PushMessage; timestamp: number }>();

  const platform = {
    checkPermission: async () => permission.isGranted,
    requestPermission: jest.fn(
      async () => (permission.isGranted ||= permission.isGrantedOnRequest),
    ),
    display: async message => void displayed.push(message),
    schedule: async (message, timestamp) => void scheduled.set(message.id, { message, timestamp }),
    listScheduledIds: async () => [...scheduled.keys()],
    cancelScheduled: async id => void scheduled.delete(id),
    async cancelAll() {
      displayed.length = 0;
      scheduled.clear();
    },
    onPress: presses.subscribe,
  } satisfies PushPlatform;

  return {
    ...platform,
    permission,
    displayed,
    scheduled,
    pressMessage: (message: PushMessage) => presses.report(message.id, message),
    fireScheduledMessages() {
      scheduled.forEach(({ message }) => displayed.push(message));
      scheduled.clear();
    },
  };
}
