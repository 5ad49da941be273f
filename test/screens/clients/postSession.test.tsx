import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addBooking } from '../../fakes/server/bookingFixtures';
import { database } from '../../fakes/server/database';
import { getNote } from '../../fakes/server/notes';
import { buildError, defineRoute } from '../../fakes/server/routing';
import { server } from '../../fakes/server/server';
import {
  emitServerEvent,
  openTab,
  pressButton,
  pressChoice,
  renderApp,
  restartApp,
} from '../../helpers/renderApp';

const getNotesField = () => screen.getByLabelText('Private notes');
const getProductsField = () => screen.getByLabelText('Recommended products');

async function openBooking() {
  await openTab('Schedule');
  await pressButton(/^Priya, /);
}

async function openPostSession(noteFields = {}) {
  const note = Object.assign(getNote(addBooking().id), noteFields);
  const platform = renderApp();
  await openBooking();
  await pressButton(/^(Add|Edit) notes$/);
  await screen.findByLabelText('Private notes');
  return { note, platform };
}

function failSaves() {
  server.use(defineRoute('put', '/bookings/:id/note', () => buildError(500, 'down', 'Down.')));
}

test('notes are counted and autosaved, and keep the line break just typed', async () => {
  const { note } = await openPostSession();

  fireEvent.changeText(getNotesField(), 'Chin level\n');
  await screen.findByText('Saved');

  expect(note.privateNotes).toBe('Chin level');
  expect(getNotesField()).toHaveDisplayValue(/^Chin level\n$/, { normalizer: text => text });
  expect(screen.getByText('11 / 2,000')).toBeOnTheScreen();
});

test('Done saves at once and returns to Booking detail', async () => {
  const { note } = await openPostSession();
  fireEvent.changeText(getNotesField(), 'Chin level');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Edit notes' })).toBeOnTheScreen();
  expect(note.privateNotes).toBe('Chin level');
});

test('a link refused in the products keeps both texts and saves the notes', async () => {
  const { note } = await openPostSession();
  fireEvent.changeText(getNotesField(), 'Chin level');
  fireEvent.changeText(getProductsField(), 'www.example.com');

  await pressButton('Done');

  await screen.findByText("Some of this isn't saved yet.");
  expect(screen.getByText("Personal contact details can't be shared.")).toBeOnTheScreen();
  expect(getProductsField()).toHaveDisplayValue('www.example.com');
  expect(note).toMatchObject({ privateNotes: 'Chin level', recommendedProducts: '' });
});

test('a failed save can be repeated', async () => {
  const { note } = await openPostSession();
  failSaves();
  fireEvent.changeText(getNotesField(), 'Chin level');
  await screen.findByText('Down.');
  server.resetHandlers();

  await pressButton('Save again');

  await waitFor(() => expect(note.privateNotes).toBe('Chin level'));
});

test('after a restart, an unsaved draft is shown and is sent only once it is opened', async () => {
  const { note, platform } = await openPostSession();
  failSaves();
  fireEvent.changeText(getNotesField(), 'Chin level');
  await screen.findByText('Down.');
  server.resetHandlers();

  restartApp(platform);
  await openBooking();

  expect(await screen.findByText('Chin level')).toBeOnTheScreen();
  expect(screen.getByText('Not saved yet. Tap Edit to save.')).toBeOnTheScreen();
  expect(note.privateNotes).toBe('');
  await pressButton('Edit notes');
  await waitFor(() => expect(note.privateNotes).toBe('Chin level'));
});

test('a draft is stored under the id of its account', async () => {
  const { platform } = await openPostSession();
  await act(async () => platform.connectivity.setConnected(false));

  fireEvent.changeText(getNotesField(), 'Chin level');

  const key = `note-drafts.${database.tokens.accountId}`;
  await waitFor(() => expect(platform.secureStorage.entries.get(key)).toContain('Chin level'));
});

test.each([
  ['Keep both', 'From the tablet\nFrom the phone'],
  ['Keep mine', 'From the phone'],
  ['Use saved version', 'From the tablet'],
])('a conflict with a newer save is resolved by "%s"', async (choice, expectedText) => {
  const { note } = await openPostSession();
  Object.assign(note, { privateNotes: 'From the tablet', privateNotesVersion: 1 });
  fireEvent.changeText(getNotesField(), 'From the phone');

  await pressButton(choice);
  await screen.findByText('Saved');

  expect(note.privateNotes).toBe(expectedText);
});

test("another device's later save replaces a saved draft", async () => {
  const { note, platform } = await openPostSession();
  fireEvent.changeText(getNotesField(), 'From the phone');
  await screen.findByText('Saved');

  Object.assign(note, { privateNotes: 'From the tablet', privateNotesVersion: 2 });
  await emitServerEvent(platform, { type: 'change', resource: 'note', id: note.bookingId });

  await waitFor(() => expect(getNotesField()).toHaveDisplayValue('From the tablet'));
});

test("products can start from last time's list and the client's kit", async () => {
  const { note } = await openPostSession({ previousProducts: 'Primer\nSkin tint' });

  await pressButton("Add last time's products");
  expect(screen.getByRole('checkbox', { name: 'Skin tint' })).toBeChecked();
  await pressChoice('checkbox', 'Cream blush');

  await waitFor(() => expect(note.recommendedProducts).toBe('Primer\nSkin tint\nCream blush'));
});
