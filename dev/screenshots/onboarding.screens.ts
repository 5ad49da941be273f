import { createArtist } from '../../test/e2e/helpers/backend';
import { expect, pressButton, test } from '../../test/e2e/helpers/fixtures';
import {
  createArtistWithPortfolio,
  expectStoredImageCount,
  getLookPaths,
  interceptUploads,
  pickFiles,
} from '../../test/e2e/helpers/images';
import { DENIED_PERMISSIONS_KEY } from '../storageKeys';

import { captureScreen, failRequests, stallRequests } from './capture';

const DRAFT = { status: 'draft', timeZone: 'America/New_York' };

test('profile setup', async ({ openArtistApp }) => {
  const page = await openArtistApp(await createArtist({ ...DRAFT, displayName: '' }));
  await page.getByLabel('Display name').waitFor();
  await captureScreen(page, 'profile-setup');
  await pressButton(page, 'Save and continue');
  await captureScreen(page, 'profile-setup-errors');
  await pickFiles(page, getLookPaths(1), 'Add a profile picture');
  await page.getByLabel('Display name').fill('Amara Okafor');
  await page.getByLabel('Bio').fill('Ten years behind the brush, from bridal suites to backstage.');
  await page.getByRole('checkbox', { name: 'Bridal' }).click();
  await page.getByLabel('Price per session').fill('45,5');
  await page.getByText('New York time').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-setup-filled');
  await pressButton(page, 'USD');
  await captureScreen(page, 'profile-setup-currency');
});

test('application', async ({ openArtistApp }) => {
  const page = await openArtistApp(await createArtist(DRAFT));
  await page.getByText('Show us your work').waitFor();
  await captureScreen(page, 'application-empty');
  await pressButton(page, 'Submit application');
  await captureScreen(page, 'application-incomplete');
  await pressButton(page, 'Photo guide');
  await captureScreen(page, 'application-photo-guide');
  await pressButton(page, 'Got it');

  await page.getByLabel('Instagram handle').fill('@amara.paints');
  await interceptUploads(page, uploadNumber => {
    if (uploadNumber === 5) {
      return new Promise(() => undefined);
    }
    return uploadNumber === 4 ? 'abort' : 'continue';
  });
  await pickFiles(page, getLookPaths(5));
  await page.getByText('1 picture is uploading, 1 needs a retry').waitFor();
  await captureScreen(page, 'application-uploading', { isLoading: true });
  await pressButton(page, 'Account');
  await captureScreen(page, 'upload-indicator', { isLoading: true });
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit picture 2');
  await captureScreen(page, 'application-picture-actions', { isLoading: true });
  await page.getByRole('button', { name: 'View full screen' }).click();
  await captureScreen(page, 'portfolio-viewer', { isLoading: true });
});

test('application with problems', async ({ openArtistApp }) => {
  const artist = await createArtistWithPortfolio(3, DRAFT);
  const page = await openArtistApp(artist, { storage: { [DENIED_PERMISSIONS_KEY]: 'photos' } });
  await pressButton(page, 'Add pictures');
  await captureScreen(page, 'application-permission-denied');
  await pressButton(page, 'Open Settings');
  await pickFiles(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await page.getByText('1 picture needs removing').waitFor();
  await captureScreen(page, 'application-refused-file');
  await pressButton(page, 'Remove picture 4');
  await pressButton(page, 'Add a social handle');
  await captureScreen(page, 'application-platforms');
  await page.getByRole('button', { name: 'TikTok' }).click();
  await page.getByLabel('TikTok handle').fill('555 123 4567');
  await pressButton(page, 'Submit application');
  await page.getByText('Check your TikTok handle.').waitFor();
  await captureScreen(page, 'application-refused-handle');
  await page.context().setOffline(true);
  await captureScreen(page, 'application-offline');

  const loadingPage = await openArtistApp(artist, {
    prepare: newPage => stallRequests(newPage, '/portfolio'),
  });
  await loadingPage.getByText('Your application').waitFor();
  await captureScreen(loadingPage, 'application-loading', { isLoading: true });
});

test('application status', async ({ openArtistApp }) => {
  for (const [name, status] of Object.entries({ yuki: 'submitted', imani: 'in-review' })) {
    const page = await openArtistApp({ email: `${name}@example.com` });
    await page.getByText('Application sent').waitFor();
    await captureScreen(page, `application-status-${status}`);
  }

  const rejectedArtist = { email: 'chloe@example.com' };
  const page = await openArtistApp(rejectedArtist);
  await page.getByText('Application sent').waitFor();
  await captureScreen(page, 'application-status-rejected');
  await pressButton(page, 'Revise and resubmit');
  await expectStoredImageCount(page, 3);
  await captureScreen(page, 'application-revision');

  const failingPage = await openArtistApp(rejectedArtist, {
    prepare: newPage => failRequests(newPage, '/application'),
  });
  await expect(failingPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(failingPage, 'application-status-error');
});
