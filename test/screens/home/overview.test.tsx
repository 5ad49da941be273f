import { act, screen, waitFor } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '../../../src/services/cache/cachePersistence';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { database } from '../../fakes/server/database';
import { homeState } from '../../fakes/server/home';
import { setCurrentTime } from '../../helpers/currentTime';
import { emitServerEvent, pressButton, renderApp } from '../../helpers/renderApp';

beforeEach(() => setCurrentTime('2027-01-12T18:00:00Z'));

function addTwoRequests() {
  addBooking({ status: 'requested', expiresAt: '2027-01-12T19:52:00Z' });
  addBooking({ status: 'requested', expiresAt: '2027-01-13T08:00:00Z' });
}

test('pending requests show their count and the first expiry', async () => {
  addTwoRequests();

  renderApp();

  expect(await screen.findByText('2 new requests')).toBeOnTheScreen();
  expect(screen.getByText('First expires in 1 h 52 min')).toBeOnTheScreen();
});

test('a request leaves the count when it expires', async () => {
  addTwoRequests();
  renderApp();
  await screen.findByText('2 new requests');

  setCurrentTime('2027-01-12T19:52:00Z');

  expect(await screen.findByText('1 new request')).toBeOnTheScreen();
});

test.each([
  ['No new requests', 'Requests'],
  ['Schedule', 'Schedule'],
  ['Clients', 'Clients'],
  ['Your profile', 'Profile'],
])('"%s" opens the %s tab', async (buttonName, tabName) => {
  renderApp();

  await pressButton(buttonName);

  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
});

test('each unread message is counted once, on the next session or under Messages', async () => {
  addBooking({ unreadCount: 2 });
  addBooking({ unreadCount: 1, startsInMinutes: 5000, clientFirstName: 'Noor' });

  renderApp();

  expect(await screen.findByRole('button', { name: 'Message Priya, 2 unread' })).toBeOnTheScreen();
  expect(screen.getByText(/new messages? from/)).toHaveTextContent('1 new message from Noor');
});

test('the bell counts a notification as it arrives', async () => {
  const platform = renderApp();
  await screen.findByText('No new requests');

  homeState.unreadNotificationCount = 1;
  await emitServerEvent(platform, { type: 'change', resource: 'notification', id: 'any' });

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test("this month's earnings restart at the first midnight of the next month", async () => {
  addBooking({ status: 'completed', startAt: '2027-01-05T15:00:00.000Z' });
  renderApp();
  await screen.findByRole('button', { name: 'Earnings this month: $65, 1 session taught' });

  setCurrentTime('2027-02-01T05:00:00Z');

  expect(await screen.findByText('0 sessions taught')).toBeOnTheScreen();
});

test('an artist who is not taking bookings is told so', async () => {
  database.me.isAcceptingBookings = false;

  renderApp();

  expect(await screen.findByText('Bookings are paused')).toBeOnTheScreen();
});

test('an offline start shows the cached Home with Join disabled', async () => {
  addBooking({ startsInMinutes: 4 });
  const platform = renderApp();
  await waitFor(() =>
    expect(platform.plainStorage.entries.get(CACHE_STORAGE_KEY)).toContain('Priya'),
  );
  screen.unmount();
  platform.connectivity.setConnected(false);

  renderApp(platform);

  expect(await screen.findByRole('button', { name: 'Join' })).toBeDisabled();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('the next session opens offline from the cached Home', async () => {
  addBooking();
  const platform = renderApp();
  await screen.findByText('This month');
  await act(async () => platform.connectivity.setConnected(false));

  await pressButton(/^Next session: Priya/);

  expect(await screen.findByText('Cream blush')).toBeOnTheScreen();
});
