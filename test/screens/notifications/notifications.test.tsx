import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { DAY_MS } from '../../../src/utils/duration';
import { resolveNotificationRoute } from '../../../src/utils/notificationRoute';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { database } from '../../fakes/server/database';
import { addNotification, notificationState } from '../../fakes/server/notifications';
import {
  createSignedInPlatform,
  emitServerEvent,
  pressButton,
  renderApp,
} from '../../helpers/renderApp';

async function openInbox() {
  const platform = renderApp();
  await pressButton(/^Notifications/);
  return platform;
}

function addBookingNotification() {
  return addNotification({ subjectId: addBooking().id });
}

const findBookingDetail = () => screen.findByRole('button', { name: 'Cancel session' });

test('the inbox groups notifications by day and marks the unread ones', async () => {
  const earlier = new Date(Date.now() - 3 * DAY_MS).toISOString();
  addNotification({ title: 'Older', createdAt: earlier, readAt: earlier });
  addNotification({ title: 'Newer' });

  await openInbox();

  expect(await screen.findByRole('button', { name: /^Unread, Newer/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Older/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('an empty inbox says what will appear, and shows a notification when it arrives', async () => {
  const platform = await openInbox();
  await screen.findByText('Nothing new yet');

  const { id } = addNotification();
  await emitServerEvent(platform, { type: 'change', resource: 'notification', id });

  expect(await screen.findByRole('button', { name: /New request from Priya/ })).toBeOnTheScreen();
});

test('pressing a row opens its booking and marks it as read', async () => {
  const notification = addBookingNotification();
  await openInbox();

  await pressButton(/^Unread, New request/);

  expect(await findBookingDetail()).toBeOnTheScreen();
  await waitFor(() => expect(notification.readAt).not.toBeNull());
});

test('Mark all as read clears every unread mark', async () => {
  addNotification();
  addNotification({ kind: 'ticket_answered' });
  await openInbox();

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^New req/ })).toHaveLength(2));
});

test('a press that launched the app opens its booking once the app is ready', async () => {
  const platform = createSignedInPlatform();
  platform.push.pressMessage(addBookingNotification());

  renderApp(platform);

  expect(await findBookingDetail()).toBeOnTheScreen();
});

test('a press whose screen is unavailable in this status opens the entry screen', async () => {
  database.me.status = 'suspended';
  const platform = renderApp();
  await pressButton('Account');

  await act(async () => platform.push.pressMessage(addBookingNotification()));

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});

test('a message is not displayed over its own chat', async () => {
  AppState.currentState = 'active';
  const message = { kind: 'message_received', subjectId: addBooking().id } as const;
  const platform = createSignedInPlatform();
  const pressed = addNotification({ ...message, readAt: new Date().toISOString() });
  platform.push.pressMessage(pressed);
  renderApp(platform);
  await screen.findByRole('button', { name: 'Back' });

  const { id } = addNotification(message);
  await emitServerEvent(platform, { type: 'change', resource: 'notification', id });

  await waitFor(() => expect(notificationState.acknowledgedIds).toContain(id));
  expect(platform.push.displayed).toEqual([]);
});

test.each([
  ['booking_cancelled', { name: 'BookingDetail', params: { bookingId: 'subject' } }],
  ['reminder_15_minutes', { name: 'BookingDetail', params: { bookingId: 'subject' } }],
  ['message_received', { name: 'Chat', params: { bookingId: 'subject' } }],
  ['ticket_answered', { name: 'Ticket', params: { ticketId: 'subject' } }],
  ['application_approved', null],
  ['account_suspended', null],
] as const)('%s resolves to its route', (kind, expectedRoute) => {
  expect(resolveNotificationRoute({ kind, subjectId: 'subject' })).toEqual(expectedRoute);
});
