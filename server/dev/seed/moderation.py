"""Flags, a suspension, and the director's record of the seeded applications."""

from datetime import datetime, timedelta

from sqlmodel import select

from app.director.audit import record_action
from app.director.decisions import DECISION_ACTIONS
from app.models.application import Application
from app.models.artist_flag import ArtistFlag, FlagKind
from app.models.booking import BookingStatus, NoShowParty
from app.models.director_action import DirectorActionKind
from dev import factories
from dev.seed.context import SeedContext

SUSPENSION_AGE = timedelta(days=6)

# Artist key, client key, age in days, and the reason of a late cancellation or None for a no-show.
INCIDENTS = (
    ("rosa", "sofia", 2, "A shoot ran over"),
    ("rosa", "camille", 9, None),
    ("dana", "elena", 7, "Double-booked"),
    ("dana", "grace", 15, "Called to a set"),
    ("dana", "olivia", 26, "Stuck in traffic"),
)


async def seed_incident(
    context: SeedContext, artist_key: str, client_key: str, start_at: datetime, reason: str | None
) -> None:
    artist = context.artists[artist_key]
    booking = await factories.insert_booking(
        context.session,
        artist,
        context.clients[client_key],
        start_at,
        BookingStatus.CANCELLED_ARTIST if reason else BookingStatus.NO_SHOW,
        created_at=start_at - timedelta(days=4),
        cancel_reason=reason,
        no_show_party=None if reason else NoShowParty.ARTIST,
    )
    await context.session.flush()
    context.session.add(
        ArtistFlag(
            artist_id=artist.id,
            booking_id=booking.id,
            kind=FlagKind.LATE_CANCELLATION if reason else FlagKind.NO_SHOW,
            created_at=start_at + (timedelta(minutes=-200) if reason else timedelta(minutes=15)),
        )
    )


async def seed_actions(context: SeedContext) -> None:
    dana = context.artists["dana"]
    actions = [
        (
            DirectorActionKind.SUSPENDED,
            dana.id,
            dana.suspension_reason,
            context.now - SUSPENSION_AGE,
        )
    ]
    for row in await context.session.exec(select(Application)):
        if row.opened_at:
            kind = DirectorActionKind.APPLICATION_OPENED
            actions.append((kind, row.artist_id, None, row.opened_at))
        if row.decided_at:
            kind = DECISION_ACTIONS[row.status]
            actions.append((kind, row.artist_id, row.reject_reason, row.decided_at))
    for kind, artist_id, reason, created_at in actions:
        record_action(
            context.session,
            kind,
            director_id=context.artists["director"].id,
            artist_id=artist_id,
            reason=reason,
            now=created_at,
        )


async def seed_moderation(context: SeedContext) -> None:
    afternoon = context.now.replace(hour=20, minute=0, second=0, microsecond=0)
    for artist_key, client_key, age_days, reason in INCIDENTS:
        start_at = afternoon - timedelta(days=age_days)
        await seed_incident(context, artist_key, client_key, start_at, reason)
    await seed_actions(context)
