import { createArtist, createClientUser, createUserApi } from './helpers/backend';
import { expect, pressButton, test } from './helpers/fixtures';
import {
  createArtistWithPortfolio,
  expectStoredImageCount,
  getLookPaths,
  pickFiles,
} from './helpers/images';

test('a new account applies with 3 pictures and 1 handle, and joins the queue', async ({
  openArtistApp,
}) => {
  const artist = await createArtist({ status: 'draft', displayName: '' });
  const page = await openArtistApp(artist, { timezoneId: 'Asia/Calcutta' });

  await pickFiles(page, getLookPaths(1), 'Add a profile picture');
  await page.getByLabel('Display name').fill('Noemi Firstlight');
  await page.getByRole('checkbox', { name: 'Bridal' }).click();
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByLabel('Price per session').pressSequentially('45,5');
  await pressButton(page, 'Save and continue');
  await pickFiles(page, getLookPaths(3));
  await page.getByLabel('Instagram handle').fill('https://www.instagram.com/noemi.paints/');
  await pressButton(page, 'Submit application');

  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
  const api = await createUserApi(artist);
  expect((await api.getMe()).data).toMatchObject({
    priceCents: 4550,
    sessionMinutes: 45,
    timeZone: 'Asia/Calcutta',
    avatarUrl: expect.stringContaining('/images/'),
  });
  expect((await api.getLatestApplication()).data.socialHandles).toEqual([
    { platform: 'instagram', handle: 'noemi.paints' },
  ]);
  // The newest application is last, and a tall window renders the whole queue.
  const directorPage = await openArtistApp(await createArtist({ role: 'director' }), {
    viewport: { width: 390, height: 4000 },
  });
  await expect(directorPage.getByRole('button', { name: /^Noemi Firstlight/ })).toBeVisible();
});

test('submitting with 2 pictures is blocked', async ({ openArtistApp }) => {
  const artist = await createArtist({ status: 'draft' });
  const page = await openArtistApp(artist);
  await pickFiles(page, getLookPaths(2));
  await page.getByLabel('Instagram handle').fill('@amara.paints');

  await pressButton(page, 'Submit application');

  await expect(page.getByText('Add at least 3 portfolio pictures.')).toBeVisible();
  expect((await (await createUserApi(artist)).getMe()).data.status).toBe('draft');
});

test('a restart keeps the finished uploads and the handles', async ({ openArtistApp }) => {
  const page = await openArtistApp(await createArtist({ status: 'draft' }));
  await pickFiles(page, getLookPaths(2));
  await page.getByLabel('Instagram handle').fill('@amara.paints');
  await expectStoredImageCount(page, 2);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('@amara.paints'));

  await page.reload();

  await expectStoredImageCount(page, 2);
  await expect(page.getByLabel('Instagram handle')).toHaveValue('@amara.paints');
});

test('dragging a picture to the front makes it the cover that clients get', async ({
  openArtistApp,
}) => {
  const artist = await createArtistWithPortfolio(4);
  const clientApi = await createUserApi(await createClientUser());
  const listImageIds = async () => {
    const { data } = await clientApi.getListedArtist({ path: { artist_id: artist.id } });
    return data.portfolio.map(image => image.id);
  };
  const [first, second, third, fourth] = await listImageIds();
  const page = await openArtistApp(artist);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Edit portfolio');
  const coverBox = (await page.getByRole('button', { name: 'Edit picture 1' }).boundingBox())!;
  const tile = page.getByRole('button', { name: 'Edit picture 3' });
  await tile.hover();
  const restingWidth = (await tile.boundingBox())!.width;

  await page.mouse.down();
  await expect.poll(async () => (await tile.boundingBox())?.width).toBeGreaterThan(restingWidth);
  await page.mouse.move(coverBox.x + coverBox.width / 2, coverBox.y + coverBox.height / 2, {
    steps: 8,
  });
  await expect(tile.getByText('Cover')).toBeVisible();
  await page.mouse.up();

  await expect.poll(listImageIds).toEqual([third, first, second, fourth]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the viewer pages by swipe and zooms by double tap', async ({ openArtistApp }) => {
  const page = await openArtistApp(await createArtistWithPortfolio(3));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'View picture 1 of 3');
  await page.getByRole('button', { name: 'Close' }).hover();

  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 6 });
  await page.mouse.up();

  await expect(page.getByText('2 of 3')).toBeVisible();
  const image = page.getByRole('img', { name: 'Picture 2' }).last();
  await expect.poll(async () => (await image.boundingBox())?.x).toBe(0);
  await page.mouse.dblclick(195, 400);
  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(900);
});
