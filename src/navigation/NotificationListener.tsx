import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useMe } from '../hooks/queries/me';
import { useIsOnline } from '../hooks/useIsOnline';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useNotificationSubject } from '../hooks/useNotificationSubject';
import { useServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { startReminderSync } from '../services/push/reminderSync';
import type { PushMessage } from '../types/services/push';

/** Displays notifications, schedules reminders and opens pressed ones. Directors receive none. */
export function NotificationListener(): ReactElement | null {
  return useMe().role === 'artist' ? <ArtistNotificationListener /> : null;
}

function ArtistNotificationListener(): null {
  const { api, events, push, pushService, notifier } = useServices();
  const { status } = useMe();
  const isOnline = useIsOnline();
  const { isGranted } = useNotificationPermission();
  const { isSubjectOpen, openSubject } = useNotificationSubject();
  const showToast = useToast();

  const handlePress = useEffectEvent(openSubject);
  const handleMessage = useEffectEvent(async (message: PushMessage): Promise<boolean> => {
    const isInForeground = AppState.currentState === 'active';
    if (isInForeground && message.kind === 'message_received' && isSubjectOpen(message)) {
      return true;
    }
    if (await push.checkPermission()) {
      await notifier.displayOnce(message);
      return true;
    }
    // In the background it stays unacknowledged, so the server falls back to e-mail.
    if (isInForeground) {
      showToast(message.title);
    }
    return isInForeground;
  });

  useEffect(() => pushService.onMessage(message => handleMessage(message)), [pushService]);
  useEffect(() => push.onPress(target => handlePress(target)), [push]);
  useEffect(
    () => (isGranted ? startReminderSync({ api, events, notifier }) : undefined),
    [isGranted, api, events, notifier],
  );
  useEffect(() => {
    if (isOnline) {
      // Delivery does not depend on it, and the next start registers again.
      pushService.register().catch(() => undefined);
    }
  }, [isOnline, pushService]);
  useEffect(() => {
    // An applicant is waiting for a decision, so this is when the prompt makes sense to her.
    if (status === 'applicant') {
      void push.requestPermission();
    }
  }, [push, status]);
  return null;
}
