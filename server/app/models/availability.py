from datetime import date
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Availability(SQLModel, table=True):
    """An interval of wall-clock time in the artist's time zone."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: UUID = Field(foreign_key="artist.id", index=True)
    # 0 is Sunday.
    weekday: int
    start_minute: int
    end_minute: int
    # NULL in a weekly row.
    exception_date: date | None = None
    is_blocked: bool = False
