from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type
from app.models.booking import Party


class RoomConnection(SQLModel, table=True):
    """The lifetime of one signalling socket. A party has at most one row without `closed_at`."""

    __tablename__ = "room_connection"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    booking_id: UUID = Field(foreign_key="booking.id", ondelete="CASCADE", index=True)
    party: Party = Field(sa_type=build_enum_type(Party))
    # Orders the connections of a booking without relying on the API processes' clocks.
    sequence_number: int
    # Chosen by the app, and unchanged when only its socket reconnects.
    instance_id: str
    is_muted: bool = False
    is_camera_off: bool = False
    joined_at: datetime
    # Advanced by the API process that holds the socket, so it stops when that process crashes.
    renewed_at: datetime
    closed_at: datetime | None = None
    # True when the party left on purpose, and False when the socket was lost.
    has_left: bool = False


class MediaInterval(SQLModel, table=True):
    """A period for which a connection reported its media as connected."""

    __tablename__ = "media_interval"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    connection_id: UUID = Field(foreign_key="room_connection.id", ondelete="CASCADE", index=True)
    started_at: datetime
    # None means that the interval lasts as long as its connection.
    ended_at: datetime | None = None
