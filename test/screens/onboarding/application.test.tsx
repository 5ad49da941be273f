import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPickedImages } from '../../fakes/media';
import { applicationState } from '../../fakes/server/applications';
import { buildApplication } from '../../fakes/server/artistFixtures';
import { addPortfolioImages, portfolioState } from '../../fakes/server/artists';
import { database } from '../../fakes/server/database';
import { emitServerEvent, fillField, pressButton, renderApp } from '../../helpers/renderApp';

const findSubmitButton = () => screen.findByRole('button', { name: 'Submit application' });

async function fillHandle(platformName: string, text: string) {
  await fillField(`${platformName} handle`, text);
}

async function addHandle(platformName: string, text: string) {
  await pressButton('Add a social handle');
  await pressButton(platformName);
  await fillHandle(platformName, text);
}

beforeEach(() => {
  database.me.status = 'draft';
  addPortfolioImages(3);
});

test('Submit says what is missing', async () => {
  addPortfolioImages(2);
  renderApp();

  await pressButton('Submit application');

  expect(screen.getByText('Add at least 3 portfolio pictures.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least 1 social handle.')).toBeOnTheScreen();
});

test('submitting omits a blank handle and opens Application status', async () => {
  renderApp();
  await addHandle('TikTok', 'amara.paints');

  await pressButton('Submit application');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(applicationState.latest?.socialHandles).toEqual([
    { platform: 'tiktok', handle: 'amara.paints' },
  ]);
});

test('a refused handle is marked at its own field', async () => {
  renderApp();
  await addHandle('TikTok', '5551234567');

  await pressButton('Submit application');

  const field = await screen.findByHintText("Personal contact details can't be shared.");
  expect(field).toHaveDisplayValue('5551234567');
});

test('no sixth handle can be added', async () => {
  renderApp();

  for (const platformName of ['TikTok', 'YouTube', 'Pinterest', 'X']) {
    await addHandle(platformName, 'amara');
  }

  expect(screen.queryByRole('button', { name: 'Add a social handle' })).not.toBeOnTheScreen();
});

test('Submit is disabled offline', async () => {
  const platform = renderApp();
  await findSubmitButton();

  act(() => platform.connectivity.setConnected(false));

  expect(await findSubmitButton()).toBeDisabled();
});

test('a denied photo permission shows a link to settings instead of the gallery', async () => {
  const platform = renderApp();
  platform.permissions.denied.add('photos');

  await pressButton('Add pictures');
  await pressButton('Open Settings');

  expect(platform.permissions.openSettings).toHaveBeenCalled();
  expect(platform.media.pickImages).not.toHaveBeenCalled();
});

test('a picker that ignores the limit cannot exceed 12 pictures', async () => {
  addPortfolioImages(10);
  const platform = renderApp();
  platform.media.pickImages.mockResolvedValue(buildPickedImages(5));

  await pressButton('Add pictures');

  expect(await screen.findByRole('button', { name: 'Edit picture 12' })).toBeOnTheScreen();
  expect(portfolioState.images).toHaveLength(12);
  expect(screen.queryByRole('button', { name: 'Add pictures' })).not.toBeOnTheScreen();
});

test('removing a failed upload enables Submit', async () => {
  const platform = renderApp();
  platform.media.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
  await pressButton('Add pictures');
  await screen.findByText('1 picture needs a retry');
  expect(await findSubmitButton()).toBeDisabled();

  await pressButton('Remove picture 4');

  expect(await findSubmitButton()).toBeEnabled();
});

test('on another screen, an indicator leads back to the running upload', async () => {
  const platform = renderApp();
  platform.media.compressImage.mockReturnValue(new Promise(() => undefined));
  await pressButton('Add pictures');
  await pressButton('Account');

  await pressButton('1 picture is uploading');

  expect(await screen.findByRole('progressbar', { name: 'Uploading picture 4' })).toBeOnTheScreen();
});

test('a rejected artist sees the reason and revises her earlier answers', async () => {
  database.me.status = 'rejected';
  applicationState.latest = buildApplication({ status: 'rejected', rejectReason: 'Too dark' });
  renderApp();
  await screen.findByText('Too dark');

  await pressButton('Revise and resubmit');

  expect(await screen.findByLabelText('Instagram handle')).toHaveDisplayValue('amara.paints');
  expect(screen.getByText('3 of 12')).toBeOnTheScreen();
});

test('Application status changes when the director opens the application', async () => {
  database.me.status = 'applicant';
  const platform = renderApp();
  await screen.findByText('Submitted');
  applicationState.latest = buildApplication({ status: 'in_review' });

  await emitServerEvent(platform, { type: 'change', resource: 'application', id: 'application-1' });

  await waitFor(() => expect(screen.getByText('In review')).toBeOnTheScreen());
});
