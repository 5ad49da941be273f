import { expect, type Page } from '@playwright/test';

import { API_URL } from '../../test/e2e/helpers/environment';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const SMALL_PHONE = { width: 320, height: 640, insets: { top: 20, bottom: 0 } };
const MEDIUM_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const HAS_ALL_VARIANTS = process.env.SCREENSHOT_VARIANTS === 'all';
// MEDIUM_PHONE is last because it is the viewport that the test continues in.
const VIEWPORTS = [SMALL_PHONE, ...(HAS_ALL_VARIANTS ? [LARGE_PHONE] : []), MEDIUM_PHONE];
const LARGE_TEXT_SCALE = 1.3;
// Sheets and fades are driven by JavaScript and expose no completion event.
const ANIMATION_DURATION_MS = 600;
// These banners stand in for the system's notifications and are not part of the app.
const HIDDEN_BANNER_STYLE = 'section[aria-label="Notification"] { visibility: hidden }';

/** Multiplies the size of all text except icons by `scale`, and returns the undo function. */
async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle(factor => {
    const scaleLength = (length: string): string =>
      length.endsWith('px') ? `${parseFloat(length) * factor}px` : length;
    // All sizes are read before any is changed, so that nested text is scaled once.
    const targets = Array.from(document.querySelectorAll('[dir="auto"], input, textarea'))
      .map(element => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !style.fontFamily.includes('Icons'))
      .map(({ element, style }) => ({
        element,
        keyframe: {
          fontSize: scaleLength(style.fontSize),
          lineHeight: scaleLength(style.lineHeight),
        },
      }));
    // A filled animation overrides the style without changing the attributes that React owns.
    return targets.map(({ element, keyframe }) => element.animate(keyframe, { fill: 'forwards' }));
  }, scale);
  return () => animations.evaluate(list => list.forEach(animation => animation.cancel()));
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
    style: HIDDEN_BANNER_STYLE,
  });
}

/**
 * Saves `<name>.320.png` and `<name>.390.png`, with a phone's safe areas. With
 * SCREENSHOT_VARIANTS=all, also saves `<name>.430.png` and `<name>.large-text.png`.
 */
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
    await saveScreenshot(page, `${name}.${size.width}`);
  }
  if (HAS_ALL_VARIANTS) {
    const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
    await saveScreenshot(page, `${name}.large-text`);
    await restoreText();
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
