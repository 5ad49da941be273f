"""Tickets in each status, from artists in several statuses."""

from dataclasses import dataclass
from datetime import timedelta

from app.models.booking import BookingStatus
from app.models.support_ticket import SupportReply, SupportTicket, TicketCategory, TicketStatus
from dev.seed.context import SeedContext

REPLY_INTERVAL = timedelta(minutes=95)


@dataclass(frozen=True)
class TicketSeed:
    artist_key: str
    category: TicketCategory
    status: TicketStatus
    age: timedelta
    description: str
    # The director and the artist alternate, starting with the director.
    replies: tuple[str, ...] = ()


TICKETS = [
    TicketSeed(
        "amara",
        TicketCategory.SESSION_PROBLEM,
        TicketStatus.ANSWERED,
        timedelta(hours=30),
        "My client's video froze twice while we were doing her liner.",
        (
            "Sorry about that, Amara. Did you see the reconnecting banner?",
            "Yes, for about a minute. My own connection was fine.",
            "Then it was probably her Wi-Fi. Moving closer to the router usually helps.",
        ),
    ),
    TicketSeed(
        "amara",
        TicketCategory.PAYMENT,
        TicketStatus.CLOSED,
        timedelta(days=24),
        "If I raise my price, does it change the sessions that are already booked?",
        ("No. Each session keeps the price it was booked at.", "Perfect, thank you!"),
    ),
    TicketSeed(
        "dana",
        TicketCategory.OTHER,
        TicketStatus.OPEN,
        timedelta(hours=20),
        "Those cancellations were during a family emergency. Could you take another look?",
    ),
    TicketSeed(
        "imani",
        TicketCategory.APP_PROBLEM,
        TicketStatus.OPEN,
        timedelta(hours=3),
        "I'd like to swap my cover picture, but my portfolio is locked since I applied.",
    ),
]


async def seed_ticket(context: SeedContext, seed: TicketSeed) -> None:
    artist = context.artists[seed.artist_key]
    created_at = context.now - seed.age
    ticket = SupportTicket(
        artist_id=artist.id,
        category=seed.category,
        description=seed.description,
        status=seed.status,
        created_at=created_at,
        updated_at=created_at + len(seed.replies) * REPLY_INTERVAL,
    )
    if seed.category is TicketCategory.SESSION_PROBLEM:
        ticket.booking_id = next(
            booking.id
            for booking in reversed(context.bookings)
            if booking.status is BookingStatus.COMPLETED and booking.end_at < created_at
        )
    context.session.add(ticket)
    await context.session.flush()
    for index, body in enumerate(seed.replies):
        is_from_director = index % 2 == 0
        context.session.add(
            SupportReply(
                ticket_id=ticket.id,
                author_id=context.artists["director"].id if is_from_director else artist.id,
                is_from_director=is_from_director,
                body=body,
                sent_at=created_at + (index + 1) * REPLY_INTERVAL,
            )
        )


async def seed_support(context: SeedContext) -> None:
    for seed in TICKETS:
        await seed_ticket(context, seed)
