from typing import Literal
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class RoomAccess(ApiModel):
    token: str = Field(description="Admits its holder to this booking's room until it closes.")
    ice_servers: list[IceServer]
    ice_transport_policy: Literal["relay", "all"]


class IncomingCall(ApiModel):
    booking_id: UUID
    artist_display_name: str


class IncomingCallList(ApiModel):
    items: list[IncomingCall]
