import { readFileSync } from 'node:fs';

import { createArtist, createUserApi } from './helpers/backend';
import { API_URL } from './helpers/environment';
import { expect, pressButton, test } from './helpers/fixtures';
import {
  expectStoredImageCount,
  getLookPaths,
  interceptUploads,
  pickFiles,
} from './helpers/images';

test('one failed upload among five is retried alone, and Submit waits for it', async ({
  openArtistApp,
}) => {
  const page = await openArtistApp(await createArtist({ status: 'draft' }));
  const keys = await interceptUploads(page, number => (number === 3 ? 'abort' : 'continue'));
  const submitButton = page.getByRole('button', { name: 'Submit application' });
  await pickFiles(page, getLookPaths(5));
  await expectStoredImageCount(page, 4);
  await expect(page.getByText('1 picture needs a retry')).toBeVisible();
  await expect(submitButton).toBeDisabled();

  await pressButton(page, 'Retry picture 5');

  await expectStoredImageCount(page, 5);
  await expect(submitButton).toBeEnabled();
  expect(keys.slice(5)).toEqual([keys[2]]);
});

test('retrying an upload whose answer was lost stores one picture', async ({ openArtistApp }) => {
  const artist = await createArtist({ status: 'draft' });
  const page = await openArtistApp(artist);
  await page.getByRole('button', { name: 'Add pictures' }).waitFor();
  const api = await createUserApi(artist);
  await page.route(
    `${API_URL}/portfolio`,
    async route => {
      // Chromium does not expose a file in an intercepted body, so the test sends it.
      const { authorization, 'idempotency-key': key } = route.request().headers();
      await page.request.post(route.request().url(), {
        headers: { authorization: authorization!, 'idempotency-key': key! },
        multipart: { file: buildFile(readFileSync(getLookPaths(1)[0]!)) },
      });
      await route.abort();
    },
    { times: 1 },
  );
  await pickFiles(page, getLookPaths(1));

  await pressButton(page, 'Retry picture 1');

  await expectStoredImageCount(page, 1);
  expect((await api.getPortfolio()).data.items).toHaveLength(1);
});

test('an access token that expires between uploads loses nothing', async ({ openArtistApp }) => {
  const page = await openArtistApp(await createArtist({ status: 'draft' }));
  let uploadCount = 0;
  await page.route(`${API_URL}/portfolio`, route => {
    const headers = route.request().headers();
    const isExpired = route.request().method() === 'POST' && ++uploadCount === 2;
    return route.continue(isExpired ? { headers: { ...headers, authorization: 'Bearer x' } } : {});
  });
  const refresh = page.waitForResponse(`${API_URL}/auth/refresh`);

  await pickFiles(page, getLookPaths(3));

  await expectStoredImageCount(page, 3);
  expect((await refresh).status()).toBe(200);
  expect(uploadCount).toBe(4);
});

test('each unusable file gets a message that names the cause', async ({ openArtistApp }) => {
  const artist = await createArtist({ status: 'draft' });
  const page = await openArtistApp(artist);
  const contents = [
    Buffer.alloc(0),
    readFileSync(getLookPaths(1)[0]!).subarray(0, 5000),
    Buffer.from('Not a picture'),
    Buffer.alloc(6 * 1024 * 1024),
  ];

  await pickFiles(page, contents.map(buildFile));

  await expect(page.getByRole('alert')).toContainText([
    'This file is empty.',
    'This picture is damaged or incomplete.',
    "This file isn't a JPEG, PNG or WebP picture.",
    'This picture is larger than 5 MB.',
  ]);
  expect((await (await createUserApi(artist)).getPortfolio()).data.items).toEqual([]);
});

function buildFile(buffer: Buffer) {
  return { name: 'picture.jpg', mimeType: 'image/jpeg', buffer };
}
