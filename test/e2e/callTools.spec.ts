import type { Page } from '@playwright/test';

import { getVideo, recordSignals, startCall } from './helpers/call';
import { expect, pressButton, test } from './helpers/fixtures';

test.describe.configure({ timeout: 180_000 });

/** Where the stroke is displayed, as a fraction of the displayed video, or null without one. */
function locateStroke(page: Page, videoLabel: string) {
  return getVideo(page, videoLabel).evaluate((video: HTMLVideoElement) => {
    const stroke = document.querySelector('[aria-label="Pointer stroke"] path');
    if (!stroke) {
      return null;
    }
    const [strokeBox, videoBox] = [stroke.getBoundingClientRect(), video.getBoundingClientRect()];
    return {
      x: (strokeBox.x + strokeBox.width / 2 - videoBox.x) / videoBox.width,
      y: (strokeBox.y + strokeBox.height / 2 - videoBox.y) / videoBox.height,
      isMirrored: video.style.transform === 'scaleX(-1)',
      aspectRatioError: videoBox.width / videoBox.height - video.videoWidth / video.videoHeight,
    };
  });
}

async function dragMouse(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 5 });
  await page.mouse.up();
}

test('a stroke lands on the same point of the frame under zoom and mirroring, then fades', async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page, clientPage } = await startCall({ openArtistApp, openClientApp });
  await pressButton(page, 'Zoom in or out');
  await dragMouse(page, [150, 300], [250, 380]);
  await pressButton(page, 'Turn pointer on');
  const videoBox = (await getVideo(page, "Priya's video").boundingBox())!;
  const expectedPoint = {
    x: (90 - videoBox.x) / videoBox.width,
    y: (300 - videoBox.y) / videoBox.height,
  };
  expect(videoBox.height).toBeCloseTo(2 * 844, 0);
  expect(videoBox.x + videoBox.width / 2).toBeGreaterThan(195 + 30);

  await expect(async () => {
    await page.mouse.click(90, 300);
    const [artistStroke, clientStroke] = await Promise.all([
      locateStroke(page, "Priya's video"),
      locateStroke(clientPage, 'Your video'),
    ]);
    const y = expect.closeTo(expectedPoint.y, 2);
    const aspectRatioError = expect.closeTo(0, 2);
    expect([artistStroke, clientStroke]).toEqual([
      { x: expect.closeTo(expectedPoint.x, 2), y, isMirrored: false, aspectRatioError },
      { x: expect.closeTo(1 - expectedPoint.x, 2), y, isMirrored: true, aspectRatioError },
    ]);
  }).toPass({ timeout: 30_000 });

  await expect(clientPage.getByLabel('Pointer stroke')).toHaveCount(0);
});

test('neither party negotiates rotation metadata, so frames arrive upright', async ({
  openArtistApp,
  openClientApp,
}) => {
  const signals: { sdp?: string }[] = [];

  await startCall(
    { openArtistApp, openClientApp },
    { prepare: async page => recordSignals(page, signals) },
    {},
  );

  const descriptions = signals.map(({ sdp }) => sdp).join();
  expect(descriptions).toContain('a=extmap:');
  expect(descriptions).not.toContain('video-orientation');
});

test('the video fits on request, and the inset swaps and moves', async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page } = await startCall({ openArtistApp, openClientApp });
  const inset = page.getByRole('button', { name: 'Swap views' });
  const getRemoteWidth = async () => (await getVideo(page).boundingBox())?.width;

  await pressButton(page, 'Fit video to screen');
  await expect.poll(getRemoteWidth).toBeCloseTo(390, 0);
  await inset.click();
  await expect(inset.getByLabel("Priya's video")).toBeVisible();
  const { x, y } = (await inset.boundingBox())!;
  await dragMouse(page, [x + 50, y + 50], [40, 200]);

  await expect.poll(async () => (await inset.boundingBox())?.x).toBeCloseTo(16, 0);
  await expect(inset.getByLabel("Priya's video")).toBeVisible();
});
