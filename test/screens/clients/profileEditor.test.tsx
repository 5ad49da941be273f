import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FakePlatform } from '../../fakes/platform';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { getBeautyProfile } from '../../fakes/server/clients';
import { buildError, defineRoute } from '../../fakes/server/routing';
import { server } from '../../fakes/server/server';
import { openTab, pressButton, pressChoice, renderApp, restartApp } from '../../helpers/renderApp';

async function openEditor() {
  await openTab('Clients');
  await pressButton(/No sessions yet/);
  await pressButton('Edit beauty profile');
  return screen.findByLabelText('Sensitivities');
}

const readKeychain = (platform: FakePlatform) =>
  [...platform.secureStorage.entries.values()].join();

test('a saved profile appears on Client detail and leaves no draft', async () => {
  addBooking();
  const platform = renderApp();
  fireEvent.changeText(await openEditor(), 'Latex');
  await pressChoice('radio', 'Olive');

  await pressButton('Save');

  expect(await screen.findByText('Olive undertone')).toBeOnTheScreen();
  expect(readKeychain(platform)).not.toContain('Latex');
});

test('choosing the selected option again clears it', async () => {
  const profile = Object.assign(getBeautyProfile(addBooking().clientId), { skinTone: 'tan' });
  renderApp();
  await openEditor();

  await userEvent.press(screen.getByRole('radio', { name: 'Tan', checked: true }));
  await pressButton('Save');

  await waitFor(() => expect(profile.skinTone).toBeNull());
});

test("saving keeps another device's change to a different field", async () => {
  const profile = getBeautyProfile(addBooking().clientId);
  renderApp();
  fireEvent.changeText(await openEditor(), 'Latex');
  profile.shadeMatches = 'NC42';

  await pressButton('Save');

  await waitFor(() => expect(profile.sensitivities).toBe('Latex'));
  expect(profile.shadeMatches).toBe('NC42');
});

test('changes survive a failed save and a restart', async () => {
  addBooking();
  server.use(defineRoute('patch', '/clients/:id/profile', () => buildError(500, 'down', 'Down.')));
  const platform = renderApp();
  fireEvent.changeText(await openEditor(), 'Latex');
  await pressButton('Save');
  await screen.findByText('Down.');

  restartApp(platform);

  expect(await openEditor()).toHaveDisplayValue('Latex');
});

test('leaving asks first, and discarding removes the draft', async () => {
  addBooking();
  const platform = renderApp();
  fireEvent.changeText(await openEditor(), 'Latex');
  await waitFor(() => expect(readKeychain(platform)).toContain('Latex'));

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(readKeychain(platform)).not.toContain('Latex'));
});
