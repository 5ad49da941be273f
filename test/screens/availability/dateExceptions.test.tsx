import { screen, waitFor } from '@testing-library/react-native';

import { addAvailabilityRow, availabilityState } from '../../fakes/server/availability';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { setCurrentTime } from '../../helpers/currentTime';
import { chooseHour, openAvailability } from '../../helpers/openAvailability';
import { pressButton, pressChoice } from '../../helpers/renderApp';

const AWAY_ALL_DAY = { startMinute: 0, endMinute: 1440, isBlocked: true };

// Saturday 10 April in New York, and already the 11th in UTC.
beforeEach(() => setCurrentTime('2027-04-11T02:00:00Z'));

function listStoredDates() {
  return availabilityState.rows.map(row => row.exceptionDate);
}

async function openNewException() {
  await openAvailability();
  await pressButton('Add date exception');
}

test('a range across two months is stored by date and listed as one exception', async () => {
  await openNewException();

  await pressChoice('checkbox', 'Friday 30 April');
  await pressButton('Next month');
  await pressChoice('checkbox', 'Sunday 2 May');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Fri 30 Apr – Sun 2 May' })).toBeOnTheScreen();
  expect(availabilityState.rows).toEqual([
    { ...AWAY_ALL_DAY, weekday: 5, exceptionDate: '2027-04-30' },
    { ...AWAY_ALL_DAY, weekday: 6, exceptionDate: '2027-05-01' },
    { ...AWAY_ALL_DAY, weekday: 0, exceptionDate: '2027-05-02' },
  ]);
});

test("the first selectable date is today in the artist's zone", async () => {
  await openNewException();

  expect(screen.getByRole('checkbox', { name: 'Friday 9 April' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Saturday 10 April' })).toBeEnabled();
});

test('blocking a date lists the bookings of that local date and cancels none', async () => {
  const booking = addBooking({ startAt: '2027-04-14T02:00:00.000Z', clientFirstName: 'Noor' });
  addBooking({ startAt: '2027-04-14T14:00:00.000Z' });
  await openNewException();

  await pressChoice('checkbox', 'Tuesday 13 April, 1 session');

  expect(await screen.findByText('Tue 13 Apr, 10:00 PM')).toBeOnTheScreen();
  expect(screen.queryByText('Wed 14 Apr, 10:00 AM')).not.toBeOnTheScreen();
  await pressButton('Save');
  await waitFor(() => expect(listStoredDates()).toEqual(['2027-04-13']));
  expect(booking.status).toBe('confirmed');
});

test('a long list of bookings expands on request', async () => {
  [14, 16, 18].forEach(hour => addBooking({ startAt: `2027-04-13T${hour}:00:00.000Z` }));
  await openNewException();
  await pressChoice('checkbox', /^Tuesday 13 April/);

  await pressButton('Show all 3');

  expect(screen.getByText('Tue 13 Apr, 2:00 PM')).toBeOnTheScreen();
});

test('moving an exception leaves one row', async () => {
  addAvailabilityRow({ weekday: 2, exceptionDate: '2027-04-13' });
  await openAvailability();

  await pressButton('Tue 13 Apr');
  await pressChoice('checkbox', 'Wednesday 14 April');
  await pressButton('Save');

  await waitFor(() => expect(listStoredDates()).toEqual(['2027-04-14']));
  expect(await screen.findByText('10:00 AM – 1:00 PM only')).toBeOnTheScreen();
});

test('some hours of a date can be blocked', async () => {
  await openNewException();

  await pressChoice('checkbox', 'Tuesday 13 April');
  await pressChoice('radio', 'Partly away');
  await chooseHour('From', '2 PM');
  await pressButton('Save');

  expect(await screen.findByText('Away 2:00 – 5:00 PM')).toBeOnTheScreen();
});

test('different hours replace a day away', async () => {
  addAvailabilityRow({ ...AWAY_ALL_DAY, exceptionDate: '2027-04-13' });
  await openNewException();

  await pressChoice('checkbox', 'Tuesday 13 April');
  await pressChoice('radio', 'Other hours');
  await pressButton('Save');

  await screen.findByText('9:00 AM – 5:00 PM only');
  expect(availabilityState.rows).toMatchObject([{ isBlocked: false }]);
});

test('deleting a range removes its rows and the past ones, and keeps the others', async () => {
  addAvailabilityRow();
  for (const day of ['09', '13', '14', '16']) {
    addAvailabilityRow({ ...AWAY_ALL_DAY, exceptionDate: `2027-04-${day}` });
  }
  await openAvailability();

  await pressButton('Tue 13 Apr – Wed 14 Apr');
  await pressButton('Delete');
  await pressButton('Yes, delete');

  await waitFor(() => expect(listStoredDates()).toEqual([null, '2027-04-16']));
});
