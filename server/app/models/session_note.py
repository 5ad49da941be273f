from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class SessionNote(SQLModel, table=True):
    __tablename__ = "session_note"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    booking_id: UUID = Field(foreign_key="booking.id", unique=True)
    private_notes: str = ""
    recommended_products: str = ""
    # Each version is incremented when its text changes.
    private_notes_version: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    recommended_products_version: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
