from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, TextClause, text
from sqlmodel import Field, SQLModel

IS_ACCEPTED = text("first_accepted_at IS NOT NULL")
LAST_ACTIVITY_AT = text("coalesce(last_session_at, first_accepted_at)")
# With these included, a search reads one artist's records from the index alone.
LISTED_COLUMNS = (
    "label",
    "is_blocked",
    "sort_name",
    "search_text",
    "first_accepted_at",
    "session_count",
    "last_session_at",
)


def build_sort_index(sort: str, *sort_key: str | TextClause) -> Index:
    return Index(
        f"ix_client_record_{sort}",
        "artist_id",
        *sort_key,
        "client_id",
        postgresql_include=[name for name in LISTED_COLUMNS if name not in sort_key],
        postgresql_where=IS_ACCEPTED,
    )


class ClientRecord(SQLModel, table=True):
    """What one artist keeps about one client."""

    __tablename__ = "client_record"
    __table_args__ = (
        build_sort_index("recent", LAST_ACTIVITY_AT),
        build_sort_index("name", "sort_name"),
        build_sort_index("session_count", "session_count", LAST_ACTIVITY_AT),
        Index(
            "ix_client_record_blocked",
            "artist_id",
            "sort_name",
            "client_id",
            postgresql_where=text("is_blocked"),
        ),
    )

    artist_id: UUID = Field(foreign_key="artist.id", primary_key=True)
    client_id: UUID = Field(foreign_key="client.id", primary_key=True, index=True)
    label: str = ""
    is_blocked: bool = False
    # The name, and the name followed by the label, in lower case and without accents.
    sort_name: str = Field(default="", sa_column_kwargs={"server_default": ""})
    search_text: str = Field(default="", sa_column_kwargs={"server_default": ""})
    # The remaining columns are derived from the pair's bookings by refresh_client_record.
    # NULL until the artist accepts a booking of this client.
    first_accepted_at: datetime | None = None
    session_count: int = 0
    last_session_at: datetime | None = None
