import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { accountState } from '../../fakes/server/accounts';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { database } from '../../fakes/server/database';
import {
  createSignedInPlatform,
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../helpers/renderApp';

async function openAccount(platform = createSignedInPlatform()) {
  Object.assign(database.me, { status: 'suspended', suspensionReason: 'Three no-shows.' });
  renderApp(platform);
  await pressButton('Account');
  return platform;
}

async function deleteAccount(password: string) {
  await pressButton('Delete account');
  await fillField('Password', password);
  await pressButton('Delete my account');
  await pressButton('Delete forever');
}

test('a suspended artist sees the reason and can contact support', async () => {
  Object.assign(database.me, { status: 'suspended', suspensionReason: 'Three no-shows.' });

  renderApp();

  expect(await screen.findByText('Three no-shows.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Contact support' })).toBeEnabled();
});

test('signing out asks first, then removes the tokens and the scheduled reminders', async () => {
  addBooking();
  const platform = await openAccount();
  await waitFor(() => expect(platform.push.scheduled.size).toBe(2));

  await pressButton('Sign out');
  const dialog = await screen.findByLabelText('Sign out?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(platform.push.scheduled.size).toBe(0));
  expect(platform.secureStorage.entries.size).toBe(0);
});

test('deleting the account signs out', async () => {
  await openAccount();

  await deleteAccount(database.password);

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(accountState.isDeleted).toBe(true);
});

test('a wrong password keeps the account and the sign-in', async () => {
  await openAccount();

  await deleteAccount('wrong password');

  expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  expect(database.refreshCount).toBe(0);
});

test('deletion is disabled offline', async () => {
  const platform = await openAccount();
  await pressButton('Delete account');

  await act(async () => platform.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('granting the notification permission updates its row', async () => {
  const platform = createSignedInPlatform();
  Object.assign(platform.push.permission, { isGranted: false, isGrantedOnRequest: true });
  await openAccount(platform);

  await pressButton(/^Turn on notifications/);

  expect(await screen.findByRole('button', { name: /^Notification settings/ })).toBeOnTheScreen();
  expect(platform.permissions.openSettings).not.toHaveBeenCalled();
});

test('a blocked notification permission opens the settings, and is read again on return', async () => {
  const platform = createSignedInPlatform();
  platform.push.permission.isGranted = false;
  jest.mocked(AppState.addEventListener).mockClear();
  await openAccount(platform);
  await pressButton(/^Turn on notifications/);
  await waitFor(() => expect(platform.permissions.openSettings).toHaveBeenCalled());

  platform.push.permission.isGranted = true;
  for (const state of ['background', 'active'] as const) {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener(state)));
  }

  expect(await screen.findByRole('button', { name: /^Notification settings/ })).toBeOnTheScreen();
});

test("a director's Account tab has sign-out and no Support row", async () => {
  database.me.role = 'director';
  renderApp();

  await openTab('Account');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Support' })).not.toBeOnTheScreen();
});
