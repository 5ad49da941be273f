from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class DeviceRegistration(SQLModel, table=True):
    """An installation of the app, and the user who last signed in on it."""

    __tablename__ = "device_registration"

    # A random installation id, because there is no push vendor to issue a token.
    push_player_id: str = Field(primary_key=True)
    # An Artist.id or a Client.id.
    user_id: UUID = Field(index=True)
    platform: str
    registered_at: datetime
