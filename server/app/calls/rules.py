"""Presence, connected duration and the outcome of a call."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise

from app.bookings.rules import NO_SHOW_AFTER_START, OCCUPYING_STATUSES, ROOM_OPENS_BEFORE_START
from app.core.errors import ConflictError
from app.models.booking import Booking, NoShowParty, Party
from app.models.room_connection import MediaInterval, RoomConnection

MIN_COMPLETED_DURATION = timedelta(minutes=10)
RENEWAL_INTERVAL = timedelta(seconds=10)
# A connection that has not been renewed for this long belonged to a crashed process.
PRESENCE_TIMEOUT = 3 * RENEWAL_INTERVAL
MEDIA = "media"

Connections = Sequence[RoomConnection]


def is_present(connection: RoomConnection, now: datetime) -> bool:
    return connection.closed_at is None and now < connection.renewed_at + PRESENCE_TIMEOUT


def get_presence_end(connection: RoomConnection, now: datetime) -> datetime:
    return now if is_present(connection, now) else connection.closed_at or connection.renewed_at


def find_latest_connection(connections: Connections, party: Party) -> RoomConnection | None:
    """`connections` is in the order of `sequence_number`."""
    return next((item for item in reversed(connections) if item.party is party), None)


def get_absent_party(connections: Connections) -> NoShowParty | None:
    """Return who has never joined."""
    absent_parties = set(Party) - {connection.party for connection in connections}
    if len(absent_parties) == len(Party):
        return NoShowParty.BOTH
    return NoShowParty(absent_parties.pop()) if absent_parties else None


def get_no_show_party(booking: Booking, connections: Connections) -> NoShowParty | None:
    """Nobody is a no-show when the room was closed before the deadline for joining."""
    if booking.room_closes_at < booking.start_at + NO_SHOW_AFTER_START:
        return None
    return get_absent_party(connections)


def get_closing_time(booking: Booking, connections: Connections) -> datetime:
    """Return when the room closes unless an absent party joins first."""
    if get_no_show_party(booking, connections):
        return booking.start_at + NO_SHOW_AFTER_START
    return booking.room_closes_at


def is_room_closed(booking: Booking, connections: Connections, now: datetime) -> bool:
    return booking.status not in OCCUPYING_STATUSES or now >= get_closing_time(booking, connections)


def ensure_room_open(booking: Booking, connections: Connections, now: datetime) -> None:
    if booking.confirmed_at is None:
        raise ConflictError("not_confirmed", "This session isn't confirmed.")
    if is_room_closed(booking, connections, now):
        raise ConflictError("room_closed", "This session's room has closed.")
    if now < booking.start_at - ROOM_OPENS_BEFORE_START:
        raise ConflictError("room_not_open", "You can join from 5 minutes before the start.")


def compute_connected_duration(
    connections: Connections, media_intervals: Sequence[MediaInterval], until: datetime
) -> timedelta:
    """Sum the time before `until` with both parties present and media reported by either."""
    end_times = {connection.id: get_presence_end(connection, until) for connection in connections}
    intervals = [(item.party.value, item.joined_at, end_times[item.id]) for item in connections]
    intervals += [
        (MEDIA, item.started_at, item.ended_at or end_times[item.connection_id])
        for item in media_intervals
    ]
    boundaries = sorted(
        (min(instant, until), subject, increment)
        for subject, start, end in intervals
        for instant, increment in ((start, 1), (end, -1))
    )

    open_counts: Counter[str] = Counter()
    duration = timedelta()
    for (instant, subject, increment), (next_instant, _, _) in pairwise(boundaries):
        open_counts[subject] += increment
        if all(open_counts[required] > 0 for required in (*Party, MEDIA)):
            duration += next_instant - instant
    return duration
