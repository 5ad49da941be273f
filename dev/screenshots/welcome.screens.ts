import { pressButton, test } from '../../test/e2e/helpers/fixtures';

import { captureScreen } from './capture';

test('welcome', async ({ openArtistApp }) => {
  const page = await openArtistApp();
  await page.getByLabel('E-mail').waitFor();
  await captureScreen(page, 'welcome');
  await page.getByLabel('E-mail').fill('amara@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'welcome-refused');
});
