import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import type { ServerEvent } from '../../src/generated';
import { INSTALLED_MARKER_KEY, TOKEN_STORAGE_KEY } from '../../src/services/account/storageKeys';
import { createFakePlatform, type FakePlatform } from '../fakes/platform';
import { database } from '../fakes/server/database';

export function createSignedInPlatform() {
  const platform = createFakePlatform();
  platform.plainStorage.entries.set(INSTALLED_MARKER_KEY, 'true');
  platform.secureStorage.entries.set(TOKEN_STORAGE_KEY, JSON.stringify(database.tokens));
  return platform;
}

/** Renders the whole app against the in-memory server, by default signed in as `database.me`. */
export function renderApp(platform: FakePlatform = createSignedInPlatform()) {
  render(<App services={platform} />);
  return platform;
}

/** Unmounts the app and starts it again on the same device storage. */
export function restartApp(platform: FakePlatform) {
  screen.unmount();
  renderApp(platform);
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressChoice(role: 'checkbox' | 'radio', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function emitServerEvent(platform: FakePlatform, event: ServerEvent) {
  const socket = platform.sockets.findLast(({ url }) => url.endsWith('/events'));
  await act(async () => socket?.receiveMessage(event));
}
