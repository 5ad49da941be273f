from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class ClientRecord(SQLModel, table=True):
    """What one artist keeps about one client."""

    __tablename__ = "client_record"

    artist_id: UUID = Field(foreign_key="artist.id", primary_key=True)
    client_id: UUID = Field(foreign_key="client.id", primary_key=True, index=True)
    label: str = ""
    is_blocked: bool = False
    # The remaining columns are derived from the pair's bookings by refresh_client_record.
    # NULL until the artist accepts a booking of this client.
    first_accepted_at: datetime | None = None
    session_count: int = 0
    last_session_at: datetime | None = None
