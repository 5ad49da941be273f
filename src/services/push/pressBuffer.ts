import type { NotificationTarget, PushPlatform } from '../../types/services/push';

export interface PressBuffer {
  /** Ignores a repeated `messageId`: the system can report one press through several events. */
  report(messageId: string, target: NotificationTarget): void;
  subscribe: PushPlatform['onPress'];
}

/** Holds the latest press until sign-in and navigation are ready to receive it. */
export function createPressBuffer(): PressBuffer {
  const reportedIds = new Set<string>();
  let listener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;

  function flushPendingTarget(): void {
    if (listener && pendingTarget) {
      const target = pendingTarget;
      pendingTarget = undefined;
      listener(target);
    }
  }

  return {
    report(messageId, { kind, subjectId }) {
      if (!reportedIds.has(messageId)) {
        reportedIds.add(messageId);
        pendingTarget = { kind, subjectId };
        flushPendingTarget();
      }
    },
    subscribe(newListener) {
      listener = newListener;
      flushPendingTarget();
      return () => {
        listener = undefined;
      };
    },
  };
}
