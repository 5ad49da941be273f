"""Conversations of the busy artist."""

from datetime import datetime, timedelta

from app.models.booking import Booking, BookingStatus
from app.models.message import Message
from dev.seed.context import SeedContext

# Whether the artist wrote it, minutes before the end of the conversation, and the body.
Conversation = list[tuple[bool, int, str]]

UPCOMING_CONVERSATIONS: list[Conversation] = [
    [
        (True, 1500, "Looking forward to it! Lay out everything on your list before we start."),
        (False, 1470, "Will do. I picked up the cream blush you mentioned 💄"),
        (False, 42, "Should I put anything on before we start?"),
        (True, 35, "Just moisturizer. Sit facing a window if you can."),
        (False, 1, "Perfect."),
        (False, 0, "My foundation is NC42, is that too warm for winter?"),
    ],
    [
        (False, 20, "Is a magnifying mirror okay?"),
        (True, 0, "A regular one is better, so you can see both eyes at once."),
    ],
]
REQUEST_CONVERSATION: Conversation = [(False, 0, "I'm a total beginner, I hope that's okay!")]
FOLLOW_UP_CONVERSATION: Conversation = [
    (False, 30, "I did it on my own this morning and it lasted all day 😍"),
    (True, 0, "That's the best news. Keep the layers thin and you've got it."),
]


def add_conversation(
    context: SeedContext, booking: Booking, conversation: Conversation, end_at: datetime
) -> None:
    """The client's messages after the artist's last one are unread."""
    for is_from_artist, minutes_before_end, body in conversation:
        context.session.add(
            Message(
                booking_id=booking.id,
                sender_id=booking.artist_id if is_from_artist else booking.client_id,
                body=body,
                sent_at=end_at - timedelta(minutes=minutes_before_end),
            )
        )
        booking.artist_unread_count = 0 if is_from_artist else booking.artist_unread_count + 1


def list_bookings(context: SeedContext, status: BookingStatus) -> list[Booking]:
    return [booking for booking in context.bookings if booking.status is status]


async def seed_messages(context: SeedContext) -> None:
    end_at = context.now - timedelta(minutes=12)
    upcoming_bookings = list_bookings(context, BookingStatus.CONFIRMED)
    for booking, conversation in zip(upcoming_bookings, UPCOMING_CONVERSATIONS, strict=False):
        add_conversation(context, booking, conversation, end_at)

    requests = list_bookings(context, BookingStatus.REQUESTED)
    newest_request = max(requests, key=lambda booking: booking.created_at)
    add_conversation(context, newest_request, REQUEST_CONVERSATION, end_at)

    for booking in list_bookings(context, BookingStatus.COMPLETED)[-14:-4:3]:
        follow_up_at = min(booking.end_at + timedelta(days=1), end_at)
        add_conversation(context, booking, FOLLOW_UP_CONVERSATION, follow_up_at)
