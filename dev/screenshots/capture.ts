import { expect, type Page } from '@playwright/test';

import { API_URL } from '../../test/e2e/helpers/environment';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const VIEWPORTS = [
  { width: 320, height: 640, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
// Sheets and fades are driven by JavaScript and expose no completion event.
const ANIMATION_DURATION_MS = 600;

/** Saves `<name>.320.png` and `<name>.390.png`, with a phone's safe areas. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }
  const devTools = await page.context().newCDPSession(page);
  for (const { insets, ...size } of VIEWPORTS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${size.width}.png` });
  }
}

/** Leaves requests under `path` unanswered, for a loading state. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}**`, () => undefined);
}

/** Answers requests under `path` with 500, for an error state. */
export async function failRequests(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}**`, route =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Something went wrong on our side. Try again.' },
    }),
  );
}
