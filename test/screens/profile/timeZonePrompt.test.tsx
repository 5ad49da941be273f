import { screen, waitFor } from '@testing-library/react-native';

import { haveSameClock } from '../../../src/utils/timeZoneComparison';
import { database } from '../../fakes/server/database';
import {
  createSignedInPlatform,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../helpers/renderApp';

const PROMPT_TITLE = 'Switch to Berlin time?';

function renderInBerlin() {
  const platform = createSignedInPlatform();
  platform.getDeviceTimeZone.mockReturnValue('Europe/Berlin');
  return renderApp(platform);
}

test("the profile takes the device's zone only after she agrees", async () => {
  renderInBerlin();
  await screen.findByText(PROMPT_TITLE);
  expect(database.me.timeZone).toBe('America/New_York');

  await pressButton('Switch');

  await waitFor(() => expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen());
  expect(database.me.timeZone).toBe('Europe/Berlin');
});

test('a declined zone is not asked about again, and stays available in Edit profile', async () => {
  const platform = renderInBerlin();
  await pressButton('Keep New York time');

  restartApp(platform);
  await openTab('Profile');
  await pressButton('Edit profile');

  expect(await screen.findByRole('button', { name: 'Switch to Berlin time' })).toBeOnTheScreen();
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test.each([
  ['Asia/Kolkata', 'Asia/Calcutta', true],
  ['Europe/Berlin', 'Europe/Paris', true],
  ['Europe/London', 'UTC', false],
])('%s and %s have the same clock: %s', (firstZone, secondZone, expected) => {
  expect(haveSameClock(firstZone, secondZone, Date.parse('2027-01-10T12:00Z'))).toBe(expected);
});
