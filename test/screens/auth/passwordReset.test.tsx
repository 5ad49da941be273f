import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../fakes/platform';
import { accountState, RESET_CODE } from '../../fakes/server/accounts';
import { database } from '../../fakes/server/database';
import { buildError, defineRoute } from '../../fakes/server/routing';
import { server } from '../../fakes/server/server';
import { fillField, pressButton, renderApp } from '../../helpers/renderApp';

async function openForgotPassword() {
  renderApp(createFakePlatform());
  await fillField('E-mail', database.me.email);
  await pressButton('Forgot password?');
}

async function resetPassword(code: string) {
  await openForgotPassword();
  await pressButton('Send code');
  await fillField('8-digit code', code);
  await fillField('New password', 'a new password');
  await pressButton('Change password');
}

function rateLimitRoute(path: string) {
  const refuse = () => buildError(429, 'rate_limited', 'Too many attempts.');
  server.use(defineRoute('post', path, refuse, { isPublic: true }));
}

test('the code changes the password and signs in', async () => {
  await resetPassword(RESET_CODE);

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
  expect(database.password).toBe('a new password');
});

test('a wrong code shows its error and keeps the new password', async () => {
  await resetPassword('00000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('a failed sign-in after the reset returns to Welcome', async () => {
  rateLimitRoute('/auth/login');

  await resetPassword(RESET_CODE);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByText('Your password has been changed.')).toBeOnTheScreen();
});

test('an existing code can be entered, and a new one requested', async () => {
  await openForgotPassword();
  await pressButton('I already have a code');

  await pressButton('Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  expect(accountState.resetRequestEmails).toEqual([database.me.email]);
});

test("a rate-limited request shows the server's message", async () => {
  rateLimitRoute('/auth/forgot');
  await openForgotPassword();

  await pressButton('Send code');

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
});
