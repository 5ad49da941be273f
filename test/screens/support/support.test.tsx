import { screen, waitFor } from '@testing-library/react-native';

import { addBooking } from '../../fakes/server/bookingFixtures';
import { database } from '../../fakes/server/database';
import { buildError, defineRoute } from '../../fakes/server/routing';
import { server } from '../../fakes/server/server';
import { addReply, addTicket, supportState } from '../../fakes/server/support';
import {
  emitServerEvent,
  fillField,
  openTab,
  pressButton,
  pressChoice,
  renderApp,
} from '../../helpers/renderApp';

const DESCRIPTION = 'The video froze twice.';

/** A suspended artist reaches Support in one step, and may link a booking. */
async function openSupport() {
  database.me.status = 'suspended';
  const platform = renderApp();
  await pressButton('Contact support');
  return platform;
}

async function fillNewTicket(description = DESCRIPTION) {
  await openSupport();
  await pressButton('New ticket');
  await fillField('Description', description);
}

async function openInbox() {
  database.me.role = 'director';
  renderApp();
  await openTab('Support');
}

async function sendReply(body: string) {
  await fillField('Write a reply', body);
  await pressButton('Send');
}

test('a new ticket appears in Support as open', async () => {
  await fillNewTicket();

  await pressChoice('radio', 'Payment');
  await pressButton('Send to support');

  expect(await screen.findByRole('button', { name: /^Payment, Open/ })).toBeOnTheScreen();
});

test.each(['', 'Too short'])('the description "%s" is refused at its field', async description => {
  await fillNewTicket(description);

  await pressButton('Send to support');

  expect(await screen.findByText(/at least 10 characters/)).toBeOnTheScreen();
  expect(supportState.tickets).toEqual([]);
});

test('a picked session is linked to the ticket', async () => {
  const booking = addBooking({ status: 'completed', startsInMinutes: -3000 });
  await fillNewTicket();

  await pressButton(/Link a session/);
  await pressButton(/Priya/);
  await pressButton('Send to support');

  await waitFor(() => expect(supportState.tickets[0]?.bookingId).toBe(booking.id));
});

test('an uploaded screenshot is attached to the ticket', async () => {
  await fillNewTicket();

  await pressButton('Add a screenshot');
  await screen.findByRole('button', { name: 'Remove screenshot' });
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Send to support' })).toBeEnabled(),
  );
  await pressButton('Send to support');
  await pressButton(/^App problem, Open/);

  expect(await screen.findByRole('button', { name: 'View screenshot' })).toBeOnTheScreen();
});

test('a failed submission keeps the text, and its retry reuses the idempotency key', async () => {
  const idempotencyKeys: (string | null)[] = [];
  server.use(
    defineRoute('post', '/tickets', ({ headers }) => {
      idempotencyKeys.push(headers.get('Idempotency-Key'));
      return buildError(500, 'internal_error', 'Something went wrong on our side.');
    }),
  );
  await fillNewTicket();

  await pressButton('Send to support');
  await screen.findByText('Something went wrong on our side.');
  await pressButton('Send to support');

  await waitFor(() => expect(idempotencyKeys).toEqual([expect.any(String), idempotencyKeys[0]]));
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

test('leaving a written ticket asks first', async () => {
  await fillNewTicket();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("a director's reply appears live, and the artist's reply reopens the ticket", async () => {
  const ticket = addTicket();
  const platform = await openSupport();
  await pressButton(/^App problem, Open/);

  addReply(ticket, 'Which phone?');
  await emitServerEvent(platform, { type: 'change', resource: 'ticket', id: ticket.id });
  await screen.findByRole('article', { name: 'Support: Which phone?' });
  await screen.findByText('Answered');
  await sendReply('A Pixel');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

test('closing a ticket removes the composer', async () => {
  addTicket();
  await openSupport();
  await pressButton(/^App problem, Open/);

  await pressButton('Close ticket');
  await pressButton('Yes, close it');

  expect(await screen.findByText('This ticket is closed.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a reply')).not.toBeOnTheScreen();
});

test("a director's reply moves the ticket from Open to Answered", async () => {
  addTicket();
  await openInbox();
  await pressButton(/^Amara Okafor, Open/);

  await sendReply('Which phone?');
  await pressButton('Back');
  await screen.findByText('No one is waiting');
  await pressChoice('radio', 'Answered');

  expect(await screen.findByRole('button', { name: /^Amara Okafor, Answered/ })).toBeOnTheScreen();
});

test('the inbox names an artist without a profile by her address', async () => {
  addTicket({ artistDisplayName: '', artistEmail: 'new@example.com', artistStatus: 'draft' });

  await openInbox();

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});
