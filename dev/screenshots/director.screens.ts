import type { Page } from '@playwright/test';

import { createArtist, devApi } from '../../test/e2e/helpers/backend';
import { findQueueCard } from '../../test/e2e/helpers/director';
import { API_URL } from '../../test/e2e/helpers/environment';
import { expect, openTab, pressButton, test } from '../../test/e2e/helpers/fixtures';

import { captureScreen, failRequests, stallRequests } from './capture';

const DIRECTOR = { email: 'director@example.com' };
const LONG_NAME = 'Maximiliana-Alexandrina Wolfeschlegelste';

async function answerWithEmptyLists(page: Page): Promise<void> {
  await page.route(`${API_URL}/director/**`, route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { items: [], nextCursor: null },
    }),
  );
}

test('queue and application review', async ({ openArtistApp }) => {
  const page = await openArtistApp(DIRECTOR);
  await expect(page.getByRole('button', { name: /^Imani Cole/ })).toBeVisible();
  await captureScreen(page, 'director-queue');
  await pressButton(page, /^Imani Cole/);
  await captureScreen(page, 'director-review');
  await pressButton(page, 'Reject');
  await captureScreen(page, 'director-reject');
  await pressButton(page, 'Close');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'director-approve');
  await pressButton(page, 'Not now');
  await pressButton(page, /^View picture 2 /);
  await captureScreen(page, 'director-viewer');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await captureScreen(page, 'director-review-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'director-queue-offline');
});

test('pros and moderation', async ({ openArtistApp }) => {
  const page = await openArtistApp(DIRECTOR);
  await openTab(page, 'Pros');
  await captureScreen(page, 'director-pros');
  // Artists that other tests create can push the seeded ones off the first page.
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await captureScreen(page, 'director-pros-flagged');
  await pressButton(page, /^Rosa Delgado, /);
  await captureScreen(page, 'director-review-flagged');
  await pressButton(page, 'Suspend');
  await captureScreen(page, 'director-suspend');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Dana Whitfield, /);
  await captureScreen(page, 'director-review-suspended');
  await pressButton(page, 'Decision record');
  await captureScreen(page, 'director-record');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reinstate');
  await captureScreen(page, 'director-reinstate');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await page.getByRole('textbox').fill('nobody');
  await expect(page.getByText('No pros match')).toBeVisible();
  await captureScreen(page, 'director-pros-no-match');
});

test('an applicant with a long name', async ({ openArtistApp }) => {
  const { id } = await createArtist({ displayName: LONG_NAME });
  await devApi.post(`/artists/${id}/application`, {
    imageCount: 12,
    hasAvatar: false,
    socialHandles: [{ platform: 'youtube', handle: 'maximiliana.alexandrina.makeup' }],
  });
  const page = await openArtistApp(DIRECTOR);
  const card = await findQueueCard(page, LONG_NAME);
  await captureScreen(page, 'director-queue-long-name');
  await card.click();
  await captureScreen(page, 'director-review-long-name');
});

test('review without data', async ({ openArtistApp }) => {
  const page = await openArtistApp(DIRECTOR);
  await stallRequests(page, '/director/artists/');
  await pressButton(page, /^Imani Cole/);
  await captureScreen(page, 'director-review-loading', { isLoading: true });
  await pressButton(page, 'Back');
  await failRequests(page, '/director/artists/');
  await pressButton(page, /^Yuki Mori/);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'director-review-error');
});

const STATE_SETUPS = {
  empty: answerWithEmptyLists,
  loading: (page: Page) => stallRequests(page, '/director/'),
  error: (page: Page) => failRequests(page, '/director/'),
};

for (const [state, prepare] of Object.entries(STATE_SETUPS)) {
  test(`queue and pros: ${state}`, async ({ openArtistApp }) => {
    const page = await openArtistApp(DIRECTOR, { prepare });
    for (const tab of ['Queue', 'Pros']) {
      await openTab(page, tab);
      const name = `director-${tab.toLowerCase()}-${state}`;
      await captureScreen(page, name, { isLoading: state === 'loading' });
    }
  });
}
