import { waitFor } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../src/utils/duration';
import type { FakePlatform } from '../fakes/platform';
import { addBooking } from '../fakes/server/bookingFixtures';
import { database } from '../fakes/server/database';
import { addNotification, notificationState } from '../fakes/server/notifications';
import { emitServerEvent, renderApp } from '../helpers/renderApp';

async function renderAppWithReminders() {
  const startTime = Date.now() + 2 * DAY_MS;
  const booking = addBooking({ startAt: new Date(startTime).toISOString() });
  const platform = renderApp();
  await waitFor(() => expect(platform.push.scheduled.size).toBe(2));
  return { platform, booking, startTime };
}

async function deliverServerReminder(platform: FakePlatform, subjectId: string) {
  const { id } = addNotification({ kind: 'reminder_24_hours', subjectId });
  await emitServerEvent(platform, { type: 'change', resource: 'notification', id });
  await waitFor(() => expect(notificationState.acknowledgedIds).toEqual([id]));
}

test('a confirmed booking schedules reminders 24 h and 15 min before its start', async () => {
  const { platform, startTime } = await renderAppWithReminders();

  const offsetMinutes = [...platform.push.scheduled.values()].map(({ timestamp }) =>
    Math.round((startTime - timestamp) / MINUTE_MS),
  );

  expect(offsetMinutes).toEqual([24 * 60, 15]);
});

test.each(['cancelled_artist', 'cancelled_client'] as const)(
  'the reminders of a booking that becomes %s are removed',
  async status => {
    const { platform, booking } = await renderAppWithReminders();

    booking.status = status;
    await emitServerEvent(platform, { type: 'change', resource: 'booking', id: booking.id });

    await waitFor(() => expect(platform.push.scheduled.size).toBe(0));
  },
);

test('a suspension removes the reminders', async () => {
  const { platform, booking } = await renderAppWithReminders();

  booking.status = 'cancelled_artist';
  database.me.status = 'suspended';
  await emitServerEvent(platform, { type: 'change', resource: 'account', id: database.me.id });

  await waitFor(() => expect(platform.push.scheduled.size).toBe(0));
});

test('a revoked sign-in removes the reminders', async () => {
  const { platform } = await renderAppWithReminders();

  database.tokens = { ...database.tokens, accessToken: 'revoked', refreshToken: 'revoked' };
  await emitServerEvent(platform, { type: 'ready' });

  await waitFor(() => expect(platform.push.scheduled.size).toBe(0));
});

test("the server's reminder is not displayed after the device's", async () => {
  const { platform, booking } = await renderAppWithReminders();
  platform.push.fireScheduledMessages();
  platform.push.displayed.length = 0;

  await deliverServerReminder(platform, booking.id);

  expect(platform.push.displayed).toEqual([]);
});

test("the server's reminder replaces a device reminder that is late", async () => {
  const { platform, booking } = await renderAppWithReminders();

  await deliverServerReminder(platform, booking.id);

  expect(platform.push.displayed).toMatchObject([{ kind: 'reminder_24_hours' }]);
  expect([...platform.push.scheduled.keys()]).toEqual([`reminder_15_minutes:${booking.id}`]);
});
