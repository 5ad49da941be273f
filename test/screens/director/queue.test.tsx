import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../../src/utils/duration';
import { database } from '../../fakes/server/database';
import { addReviewedApplication, addReviewedArtist } from '../../fakes/server/director';
import { emitServerEvent, pressButton, pressChoice, renderApp } from '../../helpers/renderApp';

const EMPTY_TITLE = "You're all caught up";

beforeEach(() => {
  database.me.role = 'director';
});

function addApplicant() {
  const artist = addReviewedArtist({ status: 'applicant', displayName: 'Imani Cole' });
  const submittedAt = new Date(Date.now() - 2.5 * DAY_MS).toISOString();
  return { artist, application: addReviewedApplication(artist, { submittedAt }) };
}

async function openReview() {
  const platform = renderApp();
  await pressButton(/^Imani Cole/);
  await screen.findByRole('button', { name: 'Approve' });
  return platform;
}

async function rejectWithSuggestion() {
  await pressButton('Reject');
  await pressChoice('radio', 'Photos too dark');
  await pressButton('Reject application');
}

test('an announced application appears with its waiting time', async () => {
  const platform = renderApp();
  await screen.findByText(EMPTY_TITLE);

  const { id } = addApplicant().application;
  await emitServerEvent(platform, { type: 'change', resource: 'application', id });

  expect(
    await screen.findByRole('button', { name: 'Imani Cole, New, waiting 2 days' }),
  ).toBeOnTheScreen();
});

test('opening Review moves the application to in review', async () => {
  const { application } = addApplicant();

  await openReview();

  await waitFor(() => expect(application.status).toBe('in_review'));
});

test('Review shows the handles and earlier rejections', async () => {
  const artist = addReviewedArtist({ status: 'applicant', displayName: 'Imani Cole' });
  const decidedAt = '2027-01-05T15:00:00Z';
  addReviewedApplication(artist, { status: 'rejected', rejectReason: 'Blurry', decidedAt });
  addReviewedApplication(artist, { socialHandles: [{ platform: 'tiktok', handle: 'imani' }] });

  await openReview();

  expect(screen.getByRole('link', { name: '@imani on TikTok' })).toBeOnTheScreen();
  expect(screen.getByText('Rejected Tue 5 Jan: “Blurry”')).toBeOnTheScreen();
});

test('a confirmed approval returns to the emptied queue', async () => {
  const { artist } = addApplicant();
  await openReview();

  await pressButton('Approve');
  await pressButton('Approve and list');

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  expect(artist.status).toBe('approved');
});

test('rejecting requires a reason', async () => {
  addApplicant();
  await openReview();

  await pressButton('Reject');
  await pressButton('Reject application');

  expect(await screen.findByText('Add a reason.')).toBeOnTheScreen();
});

test('rejecting sends the chosen reason', async () => {
  const { application } = addApplicant();
  await openReview();

  await rejectWithSuggestion();

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  expect(application).toMatchObject({ status: 'rejected', rejectReason: 'Photos too dark' });
});

test("the second director's decision is refused and Review shows the first", async () => {
  const { artist, application } = addApplicant();
  await openReview();
  await screen.findByLabelText(/In review/, { includeHiddenElements: true });
  artist.status = application.status = 'approved';

  await rejectWithSuggestion();

  expect(await screen.findByText(/pro since/)).toBeOnTheScreen();
  expect(screen.getByText('This application has already been approved.')).toBeOnTheScreen();
});

test('going offline disables Approve and Reject', async () => {
  addApplicant();
  const platform = await openReview();

  await act(async () => platform.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});
