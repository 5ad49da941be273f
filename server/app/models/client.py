from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Client(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # NULL after account deletion: the anonymized row remains for the artists' history.
    auth_subject: UUID | None = Field(foreign_key="account.id", ondelete="SET NULL", unique=True)
    first_name: str
    time_zone: str
    created_at: datetime
