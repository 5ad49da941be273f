import { fireEvent, screen } from '@testing-library/react-native';

import { addBooking } from '../../fakes/server/bookingFixtures';
import { openTab, pressButton, pressChoice, renderApp } from '../../helpers/renderApp';

const LATE_WARNING = /cancelling is flagged/;

async function openBooking(period = 'Upcoming') {
  renderApp();
  await openTab('Schedule');
  await pressChoice('radio', period);
  await pressButton(/^Priya, /);
}

test('cancelling requires a reason', async () => {
  addBooking();
  await openBooking();

  await pressButton('Cancel session');
  await pressButton('Confirm cancellation');

  expect(await screen.findByText('Add a reason.')).toBeOnTheScreen();
});

test('a cancelled booking shows who cancelled and why', async () => {
  addBooking();
  await openBooking();

  await pressButton('Cancel session');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'On set');
  await pressButton('Confirm cancellation');

  expect(await screen.findByText('Cancelled by you: “On set”')).toBeOnTheScreen();
});

test.each([
  [11 * 60, 1],
  [13 * 60, 0],
])('cancelling %i minutes ahead shows %i late warnings', async (startsInMinutes, expectedCount) => {
  addBooking({ startsInMinutes });
  await openBooking();

  await pressButton('Cancel session');

  expect(screen.queryAllByText(LATE_WARNING)).toHaveLength(expectedCount);
});

test("the client's local time is shown", async () => {
  addBooking({ startAt: '2099-01-12T19:00:00.000Z', clientTimeZone: 'Asia/Tokyo' });

  await openBooking();

  expect(await screen.findByText('Tue 13 Jan, 4:00 AM')).toBeOnTheScreen();
});

test('a no-show names the absent party', async () => {
  addBooking({ status: 'no_show', noShowParty: 'client', startsInMinutes: -3000 });

  await openBooking('Past');

  expect(await screen.findByText(/Priya didn't join/)).toBeOnTheScreen();
});
