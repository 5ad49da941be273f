import { screen, waitFor } from '@testing-library/react-native';

import { database } from '../../fakes/server/database';
import {
  createSignedInPlatform,
  fillField,
  pressButton,
  pressChoice,
  renderApp,
  restartApp,
} from '../../helpers/renderApp';

beforeEach(() => {
  Object.assign(database.me, {
    status: 'draft',
    displayName: '',
    specialties: [],
    timeZone: 'UTC',
  });
});

async function fillRequiredFields() {
  await fillField('Display name', 'Imani Cole');
  await fillField('Price per session', '45,5');
}

test("saving stores the profile with the device's time zone and opens Application", async () => {
  const platform = createSignedInPlatform();
  platform.getDeviceTimeZone.mockReturnValue('Europe/Berlin');
  renderApp(platform);
  await fillRequiredFields();
  await pressChoice('checkbox', 'Mature skin');
  await pressChoice('radio', '30 min');
  await pressButton('USD');
  await pressChoice('radio', 'Euro (EUR)');

  await pressButton('Save and continue');

  expect(await screen.findByText('Show us your work')).toBeOnTheScreen();
  expect(database.me).toMatchObject({
    displayName: 'Imani Cole',
    specialties: ['mature_skin'],
    priceCents: 4550,
    currency: 'EUR',
    sessionMinutes: 30,
    timeZone: 'Europe/Berlin',
  });
});

test('an empty form names the missing fields', async () => {
  renderApp();

  await pressButton('Save and continue');

  expect(await screen.findByText('Check your name and price.')).toBeOnTheScreen();
  expect(screen.getByText('Add your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a price from 5 to 500.')).toBeOnTheScreen();
});

test("the server's refusal appears at the bio and keeps the text", async () => {
  renderApp();
  await fillRequiredFields();
  await fillField('Bio', 'Call 5551234567');

  await pressButton('Save and continue');

  expect(await screen.findByText("Personal contact details can't be shared.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Call 5551234567');
});

test('a restart keeps what was typed', async () => {
  const platform = renderApp();
  await fillField('Bio', 'Eight years of bridal work.');
  await waitFor(() =>
    expect([...platform.secureStorage.entries.values()].join()).toMatch('bridal'),
  );

  restartApp(platform);

  expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Eight years of bridal work.');
});

test('a picked avatar is saved without clearing the form', async () => {
  renderApp();
  await fillRequiredFields();

  await pressButton('Add a profile picture');

  await waitFor(() => expect(database.me.avatarUrl).toBe('file:///picked-1.jpg'));
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: 'Change profile picture' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Imani Cole');
});
