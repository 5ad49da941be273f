import { screen } from '@testing-library/react-native';

import type { ArtistBooking } from '../../../src/generated';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { setCurrentTime } from '../../helpers/currentTime';
import { pressButton, pressChoice, renderApp } from '../../helpers/renderApp';

beforeEach(() => setCurrentTime('2027-01-12T18:00:00Z'));

function addCompletedBooking(day: string, fields: Partial<ArtistBooking> = {}) {
  addBooking({ status: 'completed', startAt: `${day}T15:00:00.000Z`, ...fields });
}

async function openEarnings() {
  renderApp();
  await pressButton(/^Earnings this month/);
}

test("choosing a month lists its sessions in the artist's zone", async () => {
  addCompletedBooking('2027-01-05');
  addBooking({ status: 'completed', startAt: '2027-01-01T03:00:00.000Z', priceCents: 4550 });
  await openEarnings();
  await screen.findByText('Tue 5 Jan, 10:00 AM');

  await pressChoice('radio', 'December 2026, $45.50');

  expect(await screen.findByText('Thu 31 Dec, 10:00 PM')).toBeOnTheScreen();
  expect(screen.queryByText('Tue 5 Jan, 10:00 AM')).not.toBeOnTheScreen();
});

test('currencies are shown side by side, and the chart offers each', async () => {
  addCompletedBooking('2027-01-05');
  addCompletedBooking('2027-01-06', { currency: 'EUR', priceCents: 4000 });
  await openEarnings();
  await screen.findByRole('radio', { name: 'January 2027, €40 + $65' });

  await pressChoice('radio', 'EUR');

  expect(screen.getByRole('radio', { name: /^January/ })).toHaveTextContent('€40Jan');
});

test('confirmed sessions count as booked ahead, and requests do not', async () => {
  addBooking();
  addBooking({ status: 'requested', startsInMinutes: 5000 });

  await openEarnings();

  expect(await screen.findByText('$65 booked ahead')).toBeOnTheScreen();
  expect(await screen.findByText(/^No completed sessions in January/)).toBeOnTheScreen();
  expect(screen.getByText(/doesn't collect or send money/)).toBeOnTheScreen();
});

test('the chart pages back to the first session and forward to this month', async () => {
  addCompletedBooking('2026-07-20');
  await openEarnings();

  await pressButton('Earlier months');
  expect(await screen.findByRole('radio', { name: 'July 2026, $65' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Earlier months' })).toBeDisabled();

  await pressButton('Later months');
  expect(await screen.findByRole('radio', { name: 'January 2027, $0' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Later months' })).toBeDisabled();
});
