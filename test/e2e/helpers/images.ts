import { expect, type FileChooser, type Page } from '@playwright/test';

import { createArtist, devApi, type TestUser } from './backend';
import { API_URL } from './environment';
import { pressButton } from './fixtures';

export function getLookPaths(count: number): string[] {
  return Array.from(
    { length: count },
    (_, index) => `src/assets/looks/look-${String(index + 1).padStart(2, '0')}.jpg`,
  );
}

/** Presses `buttonName` and picks `files` in the gallery that it opens. */
export async function pickFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  buttonName = 'Add pictures',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export async function expectStoredImageCount(page: Page, count: number): Promise<void> {
  await expect(page.getByRole('button', { name: /^Edit picture/ })).toHaveCount(count);
}

/** `options` are those of `createArtist`. */
export async function createArtistWithPortfolio(
  imageCount: number,
  options = {},
): Promise<TestUser> {
  const artist = await createArtist(options);
  await devApi.post(`/artists/${artist.id}/portfolio`, { imageCount });
  return artist;
}

/**
 * Passes each portfolio upload to `intercept` with its number, from 1. The result decides whether
 * the upload reaches the server. Returns the Idempotency-Key of each upload so far.
 */
export async function interceptUploads(
  page: Page,
  intercept: (uploadNumber: number) => 'continue' | 'abort' | Promise<'continue' | 'abort'>,
): Promise<string[]> {
  const keys: string[] = [];
  await page.route(`${API_URL}/portfolio`, async route => {
    const key = route.request().headers()['idempotency-key'];
    const action = key ? await intercept(keys.push(key)) : 'continue';
    await route[action]();
  });
  return keys;
}
