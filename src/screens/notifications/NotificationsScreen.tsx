import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { NotificationPermissionRow } from '../../components/notifications/NotificationPermissionRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { CardSkeleton } from '../../components/states/Skeleton';
import type { UserNotification } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { useMarkNotificationsRead, useNotifications } from '../../hooks/queries/notifications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNotificationSubject } from '../../hooks/useNotificationSubject';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../utils/calendarDay';
import { getCalendarDay } from '../../utils/zonedTime';

import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactElement {
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const { openSubject } = useNotificationSubject();
  const { isGranted } = useNotificationPermission();
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  const today = useToday();

  const getDay = (notification: UserNotification | undefined): string | undefined =>
    notification && getCalendarDay(notification.createdAt, timeZone);

  function renderNotification(notification: UserNotification, index: number): ReactElement {
    const day = getDay(notification);
    const isFirstOfDay = day !== getDay(query.data?.[index - 1]);
    return (
      <Column gap={8}>
        {day && isFirstOfDay && <SectionHeader title={formatRelativeDay(day, today)} />}
        <NotificationRow notification={notification} onPress={() => openSubject(notification)} />
      </Column>
    );
  }

  const markAllButton = Boolean(query.data?.length) && (
    <IconButton
      icon="check-all"
      label="Mark all as read"
      isDisabled={!isOnline || markRead.isPending}
      onPress={() => markRead.mutate({})}
    />
  );

  return (
    <Screen header={<NavigationHeader title="Notifications" action={markAllButton} />}>
      <PagedList
        query={query}
        items={query.data}
        renderItem={({ item, index }) => renderNotification(item, index)}
        ListHeaderComponent={
          isGranted === false ? (
            <Card isList>
              <NotificationPermissionRow />
            </Card>
          ) : null
        }
        skeleton={<CardSkeleton cardCount={6} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="Nothing new yet"
            message="Requests, reminders, messages and replies from Support will appear here."
          />
        }
      />
    </Screen>
  );
}
