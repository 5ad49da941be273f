import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addBooking } from '../../fakes/server/bookingFixtures';
import { database } from '../../fakes/server/database';
import {
  emitServerEvent,
  openTab,
  pressButton,
  pressChoice,
  renderApp,
} from '../../helpers/renderApp';

const EMPTY_MESSAGE = 'No requests yet — keep your availability up to date';

async function openRequests() {
  const platform = renderApp();
  await openTab('Requests');
  return platform;
}

test('a request counts down to its expiry', async () => {
  addBooking({ status: 'requested', ageMinutes: 10 * 60 - 4.5 });

  await openRequests();

  expect(await screen.findByText('14 h 05 min')).toBeOnTheScreen();
});

test('an accepted request leaves the list', async () => {
  addBooking({ status: 'requested' });
  await openRequests();

  await pressButton('Accept');

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('declining sends the chosen reason', async () => {
  const booking = addBooking({ status: 'requested' });
  await openRequests();

  await pressButton('Decline');
  await pressChoice('radio', 'Not my specialty');
  await pressButton('Decline request');

  await waitFor(() =>
    expect(booking).toMatchObject({ status: 'declined', cancelReason: 'Not my specialty' }),
  );
});

test("a 403 shows the server's message and leaves the request", async () => {
  const booking = addBooking({ status: 'requested' });
  await openRequests();
  await screen.findByRole('button', { name: 'Accept' });
  database.me.status = 'applicant';

  await pressButton('Accept');

  expect(await screen.findByText('Your application must be approved first.')).toBeOnTheScreen();
  expect(booking.status).toBe('requested');
});

test('a clash is marked', async () => {
  addBooking({ status: 'requested', clash: { clientFirstName: 'Sofia', isConfirmed: false } });

  await openRequests();

  expect(await screen.findByText("Same time as Sofia's request")).toBeOnTheScreen();
});

test('a new request appears when the server announces it', async () => {
  const platform = await openRequests();
  await screen.findByText(EMPTY_MESSAGE);

  const { id } = addBooking({ status: 'requested' });
  await emitServerEvent(platform, { type: 'change', resource: 'booking', id });

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('going offline disables Accept and Decline', async () => {
  addBooking({ status: 'requested' });
  const platform = await openRequests();
  await screen.findByRole('button', { name: 'Accept' });

  await act(async () => platform.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

test('a typed reason survives closing the sheet', async () => {
  addBooking({ status: 'requested' });
  await openRequests();
  await pressButton('Decline');
  await userEvent.type(screen.getByLabelText('Reason (optional)'), 'On set');

  await pressButton('Close');
  await pressButton('Decline');

  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('On set');
});
