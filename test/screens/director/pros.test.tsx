import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { database } from '../../fakes/server/database';
import { addAction, addFlag, addReviewedArtist } from '../../fakes/server/director';
import { openTab, pressButton, pressChoice, renderApp } from '../../helpers/renderApp';

beforeEach(() => {
  database.me.role = 'director';
});

async function openPros() {
  renderApp();
  await openTab('Pros');
}

async function openReview() {
  await openPros();
  await pressButton(/^Amara Okafor/);
}

test('a row states the status and the flag counts', async () => {
  const artist = addReviewedArtist({ status: 'suspended' });
  addFlag(artist, 'late_cancellation');
  addFlag(artist, 'late_cancellation');
  addFlag(artist, 'no_show');

  await openPros();

  const name = 'Amara Okafor, Suspended, 2 late cancellations, 1 no-show';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('search narrows the list', async () => {
  addReviewedArtist();
  addReviewedArtist({ displayName: 'Rosa Delgado' });
  await openPros();
  await screen.findByRole('button', { name: 'Amara Okafor' });

  await userEvent.paste(screen.getByLabelText('Search name or e-mail'), 'rosa');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Amara Okafor' })).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole('button', { name: 'Rosa Delgado' })).toBeOnTheScreen();
});

test('an empty filter offers to show all pros', async () => {
  addReviewedArtist();
  await openPros();
  await pressChoice('radio', 'Flagged');
  await screen.findByText('No flags to review');

  await pressButton('Show all pros');

  expect(await screen.findByRole('button', { name: 'Amara Okafor' })).toBeOnTheScreen();
});

test('dismissing a flag removes only that flag', async () => {
  const artist = addReviewedArtist();
  addFlag(artist, 'late_cancellation');
  addFlag(artist, 'no_show');
  await openReview();

  await pressButton('Dismiss No-show, Tue 5 Jan with Priya');

  await waitFor(() => expect(screen.queryByText('No-show')).not.toBeOnTheScreen());
  expect(screen.getByText(/3 h 00 min before the start\s“On set”/)).toBeOnTheScreen();
});

test('suspending shows the reason and offers Reinstate', async () => {
  addReviewedArtist();
  await openReview();

  await pressButton('Suspend');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Rude to a client');
  await pressButton('Confirm suspension');

  expect(await screen.findByText('Suspended: “Rude to a client”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reinstate' })).toBeOnTheScreen();
});

test('a confirmed reinstatement lists the artist again', async () => {
  const artist = addReviewedArtist({ status: 'suspended', listed: false });
  await openReview();

  await pressButton('Reinstate');
  await pressButton('Reinstate and list');

  expect(await screen.findByRole('button', { name: 'Suspend' })).toBeOnTheScreen();
  expect(artist.listed).toBe(true);
});

test('the decision record names the actor and the time', async () => {
  const { id } = addReviewedArtist();
  const createdAt = '2027-01-05T15:00:00Z';
  addAction(id, 'suspended', { createdAt, directorId: id, directorEmail: 'vera@example.com' });
  addAction(id, 'reinstated', { createdAt });
  await openReview();

  await pressButton('Decision record');

  expect(await screen.findByText(/^By vera@example.com · 5 Jan 2027, 10:00/)).toBeOnTheScreen();
  expect(screen.getByText(/^By you · /)).toBeOnTheScreen();
});
