import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addBooking } from '../../fakes/server/bookingFixtures';
import { clientState, getBeautyProfile } from '../../fakes/server/clients';
import { getNote } from '../../fakes/server/notes';
import { buildError, defineRoute } from '../../fakes/server/routing';
import { server } from '../../fakes/server/server';
import { openTab, pressButton, pressChoice, renderApp } from '../../helpers/renderApp';

const MAYA = { clientId: '00000000-0000-4000-8000-00000000c002', clientFirstName: 'Maya' };
const COMPLETED = { status: 'completed', startAt: '2020-12-12T17:00:00.000Z' } as const;
const ROW_NAME = /^\w+, .*(Last \d|No sessions yet)/;

async function openClients() {
  const platform = renderApp();
  await openTab('Clients');
  return platform;
}

async function expectNames(expectedNames: string[]) {
  const listNames = () =>
    screen
      .getAllByRole('button', { name: ROW_NAME })
      .map(row => row.props.accessibilityLabel.split(',')[0]);
  await waitFor(() => expect(listNames()).toEqual(expectedNames));
}

function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search by name or label'), text);
}

test('without clients, the screen says so and links to Availability', async () => {
  await openClients();

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit availability' })).toBeOnTheScreen();
});

test('a row shows the session count and the last session', async () => {
  addBooking(COMPLETED);

  await openClients();

  expect(await screen.findByText('1 session · Last 12 Dec 2020')).toBeOnTheScreen();
});

test('sorting by name reorders the list', async () => {
  addBooking({ ...COMPLETED, ...MAYA });
  addBooking();
  await openClients();
  await expectNames(['Priya', 'Maya']);

  await pressChoice('radio', 'Name');

  await expectNames(['Maya', 'Priya']);
});

test('a search without matches offers to show all clients', async () => {
  addBooking();
  await openClients();

  searchFor('zz');
  await pressButton('Show all clients');

  await expectNames(['Priya']);
});

test('an offline search does not present the whole list as its matches', async () => {
  addBooking();
  const platform = await openClients();
  await expectNames(['Priya']);
  await act(async () => platform.connectivity.setConnected(false));

  searchFor('maya');

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});

test('Client detail shows totals, the beauty profile and the history with notes', async () => {
  const { id, clientId } = addBooking(COMPLETED);
  Object.assign(getNote(id), { privateNotes: 'Chin level', recommendedProducts: 'Mist\nBrush' });
  Object.assign(getBeautyProfile(clientId), { skinTone: 'tan', sensitivities: 'Latex' });
  await openClients();

  await pressButton(ROW_NAME);

  expect(await screen.findByLabelText('Total: $65')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Skin tone: Tan')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sensitivities: Latex')).toBeOnTheScreen();
  expect(await screen.findByText('Chin level')).toBeOnTheScreen();
  expect(screen.getByText('Mist · Brush')).toBeOnTheScreen();
});

test("the next session is shown with last time's notes", async () => {
  getNote(addBooking(COMPLETED).id).privateNotes = 'Chin level';
  addBooking();
  await openClients();

  await pressButton(ROW_NAME);

  expect(await screen.findByText('Last time: Chin level')).toBeOnTheScreen();
});

test('the next session opens Booking detail, which shows the sensitivities', async () => {
  getBeautyProfile(addBooking().clientId).sensitivities = 'Latex';
  await openClients();
  await pressButton(ROW_NAME);

  await pressButton(/Next: /);

  expect(await screen.findByText('Sensitivities: Latex')).toBeOnTheScreen();
});

test('sensitivities that fail to load are not presented as none', async () => {
  addBooking();
  server.use(defineRoute('get', '/clients/:id/profile', () => buildError(403, 'refused', 'No.')));
  await openClients();
  await pressButton(ROW_NAME);

  await pressButton(/Next: /);

  expect(await screen.findByText("Sensitivities can't be checked right now.")).toBeOnTheScreen();
});

test('blocking asks first, and then offers Unblock', async () => {
  addBooking();
  await openClients();
  await pressButton(ROW_NAME);
  await pressButton('More');

  await pressButton('Block Priya');
  expect(clientState.blockedIds.size).toBe(0);
  await pressButton('Block');

  expect(await screen.findByRole('button', { name: 'Unblock Priya' })).toBeOnTheScreen();
});

test('someone who only sent a request can be unblocked from Clients', async () => {
  clientState.blockedIds.add(addBooking({ status: 'declined' }).clientId);
  await openClients();

  await pressButton('Blocked');
  await pressButton('Unblock Priya');

  expect(await screen.findByText('Nobody is blocked.')).toBeOnTheScreen();
});
