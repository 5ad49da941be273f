import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TOKEN_STORAGE_KEY } from '../../../src/services/account/storageKeys';
import { createFakePlatform } from '../../fakes/platform';
import { database } from '../../fakes/server/database';
import { pressButton, renderApp } from '../../helpers/renderApp';

async function openSignUp(platform = createFakePlatform()) {
  renderApp(platform);
  await pressButton('Apply as an artist');
  await screen.findByRole('button', { name: 'Create account' });
  return platform;
}

function fillCredentials(email: string, password = 'a long password') {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
}

async function checkConfirmations() {
  for (const checkbox of screen.getAllByRole('checkbox')) {
    await userEvent.press(checkbox);
  }
}

test('signing up creates the account and signs in', async () => {
  const platform = await openSignUp();
  fillCredentials('new@example.com');
  await checkConfirmations();

  await pressButton('Create account');

  await waitFor(() => expect(platform.secureStorage.entries.has(TOKEN_STORAGE_KEY)).toBe(true));
  expect(database.me).toMatchObject({ email: 'new@example.com', status: 'draft' });
});

test('a short password and missing confirmations show their errors', async () => {
  await openSignUp();
  fillCredentials('new@example.com', 'short');

  await pressButton('Create account');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(screen.getByText('You must be 18 or over to teach here.')).toBeOnTheScreen();
  expect(screen.getByText('Accept to continue.')).toBeOnTheScreen();
});

test("an e-mail that is in use shows the server's message", async () => {
  await openSignUp();
  fillCredentials(database.me.email);
  await checkConfirmations();

  await pressButton('Create account');

  expect(await screen.findByText(/already exists/)).toBeOnTheScreen();
});

test('reading the guidelines keeps the form', async () => {
  await openSignUp();
  fillCredentials('new@example.com');

  await pressButton('Read the guidelines');
  await screen.findByRole('heading', { name: 'Community guidelines' });
  await pressButton('Back');

  expect(await screen.findByDisplayValue('new@example.com')).toBeOnTheScreen();
});

test('only a configured legal page is linked', async () => {
  const platform = createFakePlatform();
  Object.assign(platform.environment, { termsUrl: 'https://example.com/terms' });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSignUp(platform);

  await pressButton('Terms of service');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/terms');
  expect(screen.queryByRole('button', { name: 'Privacy policy' })).not.toBeOnTheScreen();
});
