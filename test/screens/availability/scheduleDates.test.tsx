import { screen } from '@testing-library/react-native';

import { addBooking } from '../../fakes/server/bookingFixtures';
import { database } from '../../fakes/server/database';
import { setCurrentTime } from '../../helpers/currentTime';
import { openTab, renderApp } from '../../helpers/renderApp';

test("Schedule lists a booking under its date in the artist's zone, not its UTC date", async () => {
  setCurrentTime('2027-02-15T00:00:00Z');
  database.me.timeZone = 'Australia/Melbourne';
  addBooking({ startAt: '2027-02-17T22:00:00.000Z' });
  renderApp().getDeviceTimeZone.mockReturnValue('Australia/Melbourne');

  await openTab('Schedule');

  expect(await screen.findByRole('heading', { name: 'Thu 18 Feb' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Priya, 9:00 AM, Confirmed' })).toBeOnTheScreen();
});
