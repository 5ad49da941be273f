import { act, screen } from '@testing-library/react-native';

import * as appTextModule from '../../../src/components/AppText';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { setCurrentTime } from '../../helpers/currentTime';
import { renderApp } from '../../helpers/renderApp';

// The artist is in New York, where these instants are 1:56 PM and 2:00 PM on Tuesday.
const NOW = '2027-01-12T18:56:00Z';
const START_AT = '2027-01-12T19:00:00.000Z';

function findNextSession(firstName: string) {
  return screen.findByRole('button', { name: new RegExp(`^Next session: ${firstName}`) });
}

beforeEach(() => setCurrentTime(NOW));

test('the next session shows its countdown, time and an enabled Join', async () => {
  addBooking({ startAt: START_AT });

  renderApp();

  expect(await screen.findByText('Starts in 4 min')).toBeOnTheScreen();
  expect(screen.getByText('2:00 – 3:00 PM')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
});

test('Join becomes enabled 5 minutes before the start', async () => {
  setCurrentTime('2027-01-12T18:40:00Z');
  addBooking({ startAt: START_AT });
  renderApp();
  expect(await screen.findByRole('button', { name: 'Join' })).toBeDisabled();

  setCurrentTime('2027-01-12T18:55:00Z');

  expect(await screen.findByRole('button', { name: 'Join', disabled: false })).toBeOnTheScreen();
});

test('a countdown re-renders only itself', async () => {
  const appText = jest.spyOn(appTextModule, 'AppText');
  addBooking({ startAt: START_AT });
  addBooking({ startAt: '2027-01-12T21:30:00.000Z', clientFirstName: 'Noor' });
  addBooking({ status: 'requested', expiresAt: '2027-01-12T19:30:00Z' });
  renderApp();
  await screen.findByText('Get ready to teach');
  await screen.findByRole('tab', { name: 'Requests, 1 waiting' });
  setCurrentTime('2027-01-12T18:57:00Z');
  await screen.findByText('Starts in 3 min');
  appText.mockClear();

  setCurrentTime('2027-01-12T18:58:00Z');
  await screen.findByText('Starts in 2 min');

  const renderedTexts = appText.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(['Starts in 2 min', expect.stringMatching(/^Expires in 32\smin$/)]);
});

test.each([
  ['2027-01-12T19:20:00Z', 'Now · ends in 40 min'],
  ['2027-01-12T20:03:00Z', 'Room closes in 7 min'],
])('at %s a running session reads "%s"', async (instant, expectedText) => {
  setCurrentTime(instant);
  addBooking({ startAt: START_AT, status: 'in_progress' });

  renderApp();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('when a room closes, the following session becomes the next one', async () => {
  addBooking({ startAt: START_AT });
  addBooking({ startAt: '2027-01-12T21:30:00.000Z', clientFirstName: 'Noor' });
  renderApp();
  await screen.findByRole('button', { name: 'Noor, 4:30 PM, Confirmed' });

  setCurrentTime('2027-01-12T20:10:00Z');

  expect(await findNextSession('Noor')).toBeOnTheScreen();
  expect(screen.getByText('Earlier today')).toBeOnTheScreen();
});

test('a session that is due takes precedence over one that is past its end', async () => {
  setCurrentTime('2027-01-12T20:01:00Z');
  addBooking({ startAt: START_AT, status: 'in_progress' });
  addBooking({ startAt: '2027-01-12T20:00:00.000Z', clientFirstName: 'Noor' });

  renderApp();

  expect(await findNextSession('Noor')).toBeOnTheScreen();
});

test("at midnight in the artist's zone, the cached Home moves to the new day", async () => {
  addBooking({ startAt: '2027-01-13T14:00:00.000Z' });
  addBooking({ startAt: '2027-01-13T18:00:00.000Z', clientFirstName: 'Noor' });
  const platform = renderApp();
  await screen.findByText('Tomorrow, 9:00 – 10:00 AM');
  await act(async () => platform.connectivity.setConnected(false));

  setCurrentTime('2027-01-13T05:00:00Z');

  expect(await screen.findByText('Wednesday 13 January')).toBeOnTheScreen();
  expect(screen.getByText('9:00 – 10:00 AM')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Noor, 1:00 PM, Confirmed' })).toBeOnTheScreen();
});

test('Home is refetched at midnight', async () => {
  renderApp();
  await screen.findByText('No new requests');
  addBooking({ startAt: '2027-01-14T14:00:00.000Z' });

  setCurrentTime('2027-01-13T05:00:00Z');

  expect(await findNextSession('Priya')).toBeOnTheScreen();
});
