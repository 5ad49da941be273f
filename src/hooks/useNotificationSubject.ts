import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

import type { NotificationTarget } from '../types/services/push';
import { resolveNotificationRoute } from '../utils/notificationRoute';

import { useMarkNotificationsRead } from './queries/notifications';

export interface NotificationSubject {
  isSubjectOpen(target: NotificationTarget): boolean;
  /** Marks the notification as read, and opens its subject or else the status's entry screen. */
  openSubject(target: NotificationTarget): void;
}

export function useNotificationSubject(): NotificationSubject {
  const navigation = useContext(NavigationContainerRefContext);
  const markRead = useMarkNotificationsRead({ isSilent: true });

  function isSubjectOpen(target: NotificationTarget): boolean {
    const currentRoute = navigation?.getCurrentRoute();
    return (
      currentRoute?.name === resolveNotificationRoute(target)?.name &&
      Object.values(currentRoute?.params ?? {}).includes(target.subjectId)
    );
  }

  function openSubject({ kind, subjectId }: NotificationTarget): void {
    // A screen above a live call could start a second call, which shares the audio session.
    if (navigation?.getCurrentRoute()?.name === 'Call') {
      return;
    }
    markRead.mutate({ kind, subjectId });
    const stack = navigation?.getRootState();
    if (!navigation || !stack || isSubjectOpen({ kind, subjectId })) {
      return;
    }
    const route = resolveNotificationRoute({ kind, subjectId });
    if (route && stack.routeNames.includes(route.name)) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    } else if (stack.index > 0) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return { isSubjectOpen, openSubject };
}
