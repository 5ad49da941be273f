import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Scrolls down until the card is rendered: other tests' applications share the queue. */
export async function findQueueCard(page: Page, artistName: string) {
  const card = page.getByRole('button', { name: artistName });
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  return card;
}
