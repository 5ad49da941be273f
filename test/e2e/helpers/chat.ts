import type { Page } from '@playwright/test';

import { openTab, pressButton } from './fixtures';
import { getLookPaths, pickFiles } from './images';

/** Opens Booking detail of the artist's only upcoming booking. */
export async function openUpcomingBooking(page: Page): Promise<void> {
  await openTab(page, 'Schedule');
  await pressButton(page, /, .* Confirmed/);
}

export async function openChat(page: Page): Promise<void> {
  await openUpcomingBooking(page);
  await pressButton(page, /^Chat/);
}

/** Works in a chat and in a ticket. */
export async function sendMessage(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: /^Message |^Write a / }).fill(body);
  await pressButton(page, 'Send');
}

export async function attachScreenshot(page: Page): Promise<void> {
  await pickFiles(page, getLookPaths(1), 'Add a screenshot');
  await page.getByRole('button', { name: 'Remove screenshot' }).waitFor();
}
