import { screen } from '@testing-library/react-native';

import { TOKEN_STORAGE_KEY } from '../../../src/services/account/storageKeys';
import { createFakePlatform } from '../../fakes/platform';
import { database } from '../../fakes/server/database';
import { createSignedInPlatform, fillField, pressButton, renderApp } from '../../helpers/renderApp';

async function signIn(password = database.password) {
  await fillField('E-mail', database.me.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('signing in opens the tabs and keeps the tokens in the keychain only', async () => {
  const platform = renderApp(createFakePlatform());

  await signIn();

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
  expect(platform.secureStorage.entries.get(TOKEN_STORAGE_KEY)).toContain('refresh-1');
  expect([...platform.plainStorage.entries.values()].join()).not.toContain('refresh-1');
});

test("a wrong password shows the server's message", async () => {
  renderApp(createFakePlatform());

  await signIn('wrong');

  expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
});

test('empty fields show their errors', async () => {
  renderApp(createFakePlatform());

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your e-mail.')).toBeOnTheScreen();
});

test('a client account is sent to the client app', async () => {
  database.tokens.accountKind = 'client';
  renderApp(createFakePlatform());

  await signIn();

  expect(await screen.findByText(/This is a client account/)).toBeOnTheScreen();
});

test('tokens left by a previous installation are ignored', async () => {
  const platform = createSignedInPlatform();
  platform.plainStorage.entries.clear();

  renderApp(platform);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a keychain failure offers a retry instead of signing out', async () => {
  const platform = createSignedInPlatform();
  jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  renderApp(platform);

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
});
