import type { NotificationKind } from '../../generated';

import type { Unsubscribe } from './device';

/** What a press on a notification opens. */
export interface NotificationTarget {
  kind: NotificationKind;
  subjectId: string | null;
}

export interface PushMessage extends NotificationTarget {
  id: string;
  title: string;
  body: string;
}

export interface PushService {
  /** Stores this installation's id on the server as a device of the signed-in user. */
  register(): Promise<void>;
  /**
   * Passes each unacknowledged notification to `handleMessage`, which resolves whether the user
   * was shown it. A message is passed again until the server has stored that acknowledgement.
   */
  onMessage(handleMessage: (message: PushMessage) => Promise<boolean>): Unsubscribe;
}

/** The operating system's local notifications. */
export interface PushPlatform {
  checkPermission(): Promise<boolean>;
  /** Prompts when the system allows it, and resolves whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  display(message: PushMessage): Promise<void>;
  /** Replaces a scheduled message with the same id. `timestamp` is a future device time in ms. */
  schedule(message: PushMessage, timestamp: number): Promise<void>;
  /** The ids of the scheduled messages that have not been displayed yet. */
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  /** Removes all displayed and scheduled messages. */
  cancelAll(): Promise<void>;
  /** A press that occurred while there was no listener is passed to the next one. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
