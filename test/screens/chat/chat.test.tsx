import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { DAY_MS } from '../../../src/utils/duration';
import { addBooking } from '../../fakes/server/bookingFixtures';
import { addMessage, chatState } from '../../fakes/server/messages';
import { API_URL } from '../../fakes/server/routing';
import { server } from '../../fakes/server/server';
import { emitServerEvent, openTab, pressButton, renderApp } from '../../helpers/renderApp';

const MESSAGES_URL = `${API_URL}/bookings/:id/messages`;
const BLOCKED_WARNING = "Personal contact details can't be shared.";

async function openChat() {
  const platform = renderApp();
  await openTab('Schedule');
  await pressButton(/^Priya, /);
  await pressButton(/^Chat/);
  return platform;
}

const findComposer = () => screen.findByLabelText('Message Priya');
const findBubble = (name: string) => screen.findByRole('article', { name });

async function sendMessage(body: string) {
  fireEvent.changeText(await findComposer(), body);
  await pressButton('Send');
}

/** Fails the next POST after calling `onRequest` with its idempotency key. */
function failNextSend(onRequest = (_idempotencyKey: string | null) => {}) {
  server.use(
    http.post(
      MESSAGES_URL,
      ({ request }) => {
        onRequest(request.headers.get('Idempotency-Key'));
        return new HttpResponse(null, { status: 502 });
      },
      { once: true },
    ),
  );
}

test('messages are shown at once and stored in the order they were sent', async () => {
  addBooking();
  let releaseRequest = () => {};
  const isReleased = new Promise<void>(resolve => (releaseRequest = resolve));
  server.use(http.post(MESSAGES_URL, () => isReleased, { once: true }));
  await openChat();

  await sendMessage('First');
  await sendMessage('Second');
  await waitFor(() => expect(screen.getAllByText('Sending…')).toHaveLength(2));
  releaseRequest();

  await waitFor(() => expect(screen.queryAllByText('Sending…')).toHaveLength(0));
  expect(chatState.messages.map(({ body }) => body)).toEqual(['Second', 'First']);
  expect(screen.getAllByRole('article')).toHaveLength(2);
});

test('a failed message is retried with the same idempotency key', async () => {
  addBooking();
  const recordKey = jest.fn();
  failNextSend(recordKey);
  await openChat();
  await sendMessage('Hello');
  await screen.findByText(/^Not sent/);

  await pressButton('Retry');

  await waitFor(() => expect(chatState.messages).toHaveLength(1));
  expect(recordKey).toHaveBeenCalledWith(chatState.messages[0]?.idempotencyKey);
  expect(screen.queryByText(/^Not sent/)).not.toBeOnTheScreen();
});

test('a message whose response was lost is shown once, as sent', async () => {
  const booking = addBooking();
  failNextSend(idempotencyKey => {
    addMessage(booking, 'Hello', { senderId: booking.artistId, idempotencyKey });
  });
  await openChat();

  await sendMessage('Hello');

  await waitFor(() => expect(chatState.messages).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText(/^Not sent|^Sending/)).not.toBeOnTheScreen());
  expect(screen.getAllByRole('article')).toHaveLength(1);
});

test('a failed message can be deleted', async () => {
  addBooking();
  failNextSend();
  await openChat();
  await sendMessage('Hello');

  await pressButton('Delete');

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

test('a failed message and the draft survive leaving the chat', async () => {
  addBooking();
  failNextSend();
  await openChat();
  await sendMessage('Hello');
  fireEvent.changeText(await findComposer(), 'And bring');

  await pressButton('Back');
  await pressButton(/^Chat/);

  expect(await findBubble('You: Hello')).toBeOnTheScreen();
  expect(await findComposer()).toHaveDisplayValue('And bring');
});

test('a blocked message highlights the number, also after an emoji', async () => {
  addBooking();
  await openChat();

  await sendMessage('💄💄 text me 555 123 4567 later');

  expect(await screen.findByText(BLOCKED_WARNING)).toBeOnTheScreen();
  expect(screen.getByText('555 123 4567')).toBeOnTheScreen();
});

test('Edit adds a blocked message to the draft', async () => {
  addBooking();
  await openChat();
  await sendMessage('text me 555 123 4567');
  fireEvent.changeText(await findComposer(), 'Also');

  await pressButton('Edit message');

  expect((await findComposer()).props.value).toBe('Also\ntext me 555 123 4567');
});

test('a message that is too long cannot be sent', async () => {
  addBooking();
  await openChat();

  fireEvent.changeText(await findComposer(), 'a'.repeat(2001));

  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an incoming message appears and is marked read', async () => {
  const booking = addBooking();
  const platform = await openChat();
  await findComposer();

  addMessage(booking, 'Ready!');
  await emitServerEvent(platform, { type: 'change', resource: 'messages', id: booking.id });

  expect(await findBubble('Priya: Ready!')).toBeOnTheScreen();
  await waitFor(() => expect(booking.unreadCount).toBe(0));
});

test('each day starts with a separator', async () => {
  const booking = addBooking();
  addMessage(booking, 'Earlier', { sentAt: new Date(Date.now() - 2 * DAY_MS).toISOString() });
  addMessage(booking, 'Hello', { sentAt: booking.createdAt });
  addMessage(booking, 'Again', { sentAt: booking.createdAt });

  await openChat();

  expect(await screen.findByText(/^Today · /)).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Today|\w{3} \d+ \w{3}( \d{4})?) · /)).toHaveLength(2);
});

test('a cancellation replaces the composer with the reason', async () => {
  const booking = addBooking();
  const platform = await openChat();
  await findComposer();

  booking.status = 'cancelled_client';
  await emitServerEvent(platform, { type: 'change', resource: 'booking', id: booking.id });

  expect(await screen.findByText(/was cancelled, so the chat is read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message Priya')).not.toBeOnTheScreen();
});

test('the menu reports a problem with the session linked', async () => {
  addBooking();
  await openChat();

  await pressButton('More');
  await pressButton(/Report a problem/);

  expect(await screen.findByText('Linked session')).toBeOnTheScreen();
});
