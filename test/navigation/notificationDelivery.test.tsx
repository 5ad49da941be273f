import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { FakePlatform } from '../fakes/platform';
import { database } from '../fakes/server/database';
import { addNotification, notificationState } from '../fakes/server/notifications';
import { buildError, defineRoute } from '../fakes/server/routing';
import { server } from '../fakes/server/server';
import {
  createSignedInPlatform,
  emitServerEvent,
  renderApp,
  restartApp,
} from '../helpers/renderApp';

const getDisplayedIds = (platform: FakePlatform) => platform.push.displayed.map(({ id }) => id);

async function renderRegisteredApp(platform = createSignedInPlatform()) {
  renderApp(platform);
  await waitFor(() => expect(notificationState.devices).toHaveLength(1));
  return platform;
}

async function waitForAcknowledgement(notificationId: string) {
  await waitFor(() => expect(notificationState.acknowledgedIds).toContain(notificationId));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('the device registers the same installation id at each start', async () => {
  const platform = await renderRegisteredApp();

  restartApp(platform);

  await waitFor(() => expect(notificationState.devices).toHaveLength(2));
  expect(notificationState.devices[1]).toEqual(notificationState.devices[0]);
});

test('a new notification is displayed and acknowledged', async () => {
  const platform = await renderRegisteredApp();

  const { id } = addNotification();
  await emitServerEvent(platform, { type: 'change', resource: 'notification', id });

  await waitForAcknowledgement(id);
  expect(platform.push.displayed).toMatchObject([{ title: 'New request from Priya' }]);
});

test('a notification created during a disconnection is displayed after reconnecting', async () => {
  const platform = await renderRegisteredApp();

  const { id } = addNotification();
  await emitServerEvent(platform, { type: 'ready' });

  await waitFor(() => expect(getDisplayedIds(platform)).toEqual([id]));
});

test('a notification whose acknowledgement failed is not displayed again after a restart', async () => {
  const refuseAcknowledgement = jest.fn(() => buildError(503, 'unavailable', 'Try again.'));
  server.use(defineRoute('post', '/notifications/acknowledge', refuseAcknowledgement));
  const { id } = addNotification();
  const platform = renderApp();
  await waitFor(() => expect(refuseAcknowledgement).toHaveBeenCalled());

  server.resetHandlers();
  restartApp(platform);

  await waitForAcknowledgement(id);
  expect(getDisplayedIds(platform)).toEqual([id]);
});

test('a long backlog displays its 10 newest notifications and acknowledges all', async () => {
  const ids = Array.from({ length: 25 }, () => addNotification().id);

  const platform = renderApp();

  await waitFor(() => expect(notificationState.acknowledgedIds).toEqual(ids));
  expect(getDisplayedIds(platform)).toEqual(ids.slice(-10));
});

test('without the permission, the open app shows a toast', async () => {
  const platform = createSignedInPlatform();
  platform.push.permission.isGranted = false;
  addNotification();

  renderApp(platform);

  expect(await screen.findByText('New request from Priya')).toBeOnTheScreen();
  expect(platform.push.displayed).toEqual([]);
});

test('without the permission, a background app acknowledges nothing', async () => {
  AppState.currentState = 'background';
  const listPending = jest.fn(() => ({ items: [addNotification()] }));
  server.use(defineRoute('get', '/notifications/pending', listPending));
  const platform = createSignedInPlatform();
  platform.push.permission.isGranted = false;
  await renderRegisteredApp(platform);

  // Deliveries never overlap, so the second request proves that the first one has finished.
  await emitServerEvent(platform, { type: 'ready' });
  await waitFor(() => expect(listPending).toHaveBeenCalledTimes(2));

  expect(notificationState.acknowledgedIds).toEqual([]);
});

test('an applicant is asked for the permission', async () => {
  database.me.status = 'applicant';

  const platform = await renderRegisteredApp();

  expect(platform.push.requestPermission).toHaveBeenCalledTimes(1);
});
