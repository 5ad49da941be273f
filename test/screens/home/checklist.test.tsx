import { screen, waitFor } from '@testing-library/react-native';

import { addAvailabilityRow } from '../../fakes/server/availability';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { database } from '../../fakes/server/database';
import {} from '../../helpers/openAvailability';
import {
  createSignedInPlatform,
  pressButton,
  pressChoice,
  renderApp,
  restartApp,
} from '../../helpers/renderApp';

const HEADING = 'Get ready to teach';

function renderNewArtist() {
  const platform = createSignedInPlatform();
  Object.assign(platform.push.permission, { isGranted: false, isGrantedOnRequest: true });
  return renderApp(platform);
}

test('saving hours completes their step', async () => {
  renderNewArtist();
  await screen.findByText('0 of 3 done');

  await pressButton(/^Set your hours/);
  await pressButton('Add hours');
  await pressChoice('checkbox', 'Monday');
  await pressButton('Save');
  await screen.findByRole('button', { name: /^Monday, / });
  await pressButton('Back');

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
});

test('the camera step is remembered for that account only', async () => {
  const platform = renderNewArtist();
  await pressButton(/^Test your camera/);

  restartApp(platform);
  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();

  database.me.id = '00000000-0000-4000-8000-00000000a002';
  restartApp(platform);
  expect(await screen.findByText('0 of 3 done')).toBeOnTheScreen();
});

test('the checklist disappears with its last step', async () => {
  addAvailabilityRow();
  const platform = renderNewArtist();
  await pressButton(/^Test your camera/);
  restartApp(platform);

  await pressButton(/^Allow notifications/);

  await waitFor(() => expect(screen.queryByText(HEADING)).not.toBeOnTheScreen());
});

test('an artist who has taught a session has no checklist', async () => {
  addBooking({ status: 'completed', startsInMinutes: -3000 });

  renderNewArtist();

  await screen.findByText('This month');
  expect(screen.queryByText(HEADING)).not.toBeOnTheScreen();
});
