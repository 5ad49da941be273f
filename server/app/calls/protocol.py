"""Messages and close codes of the room WebSocket. docs/call-protocol.md explains their use."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, RootModel

from app.core.schemas import ApiModel
from app.events.schemas import PingCommand, PongEvent

MAX_MESSAGE_LENGTH = 32 * 1024

CLOSE_REPLACED = 4409
CLOSE_ROOM_CLOSED = 4410

Identifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class DescriptionSignal(ApiModel):
    """The artist sends offers. The client's answer repeats the offer's two identifiers."""

    kind: Literal["offer", "answer"]
    peer_connection_id: Identifier
    offer_index: int = Field(ge=0, le=1_000_000)
    sdp: str = Field(min_length=1)


class CandidateSignal(ApiModel):
    kind: Literal["candidate"]
    peer_connection_id: Identifier
    candidate: str = Field(min_length=1, max_length=1024)
    sdp_mid: str = Field(max_length=64)


class SignalMessage(ApiModel):
    """Forwarded to the other party. It is dropped when that party has no socket."""

    type: Literal["signal"]
    signal: Annotated[DescriptionSignal | CandidateSignal, Field(discriminator="kind")]


class ParticipantStatus(ApiModel):
    is_muted: bool
    is_camera_off: bool
    is_media_connected: bool


class JoinCommand(ApiModel):
    type: Literal["join"]
    token: str
    instance_id: Identifier
    status: ParticipantStatus


class StatusCommand(ApiModel):
    type: Literal["status"]
    status: ParticipantStatus


class LeaveCommand(ApiModel):
    type: Literal["leave"]


class PeerPresence(StrEnum):
    PRESENT = "present"
    DISCONNECTED = "disconnected"
    LEFT = "left"


class RoomPeer(ApiModel):
    presence: PeerPresence
    connection_id: UUID = Field(description="Changes whenever the peer's socket reconnects.")
    instance_id: str = Field(description="Changes when the peer has lost its peer connection.")
    is_muted: bool
    is_camera_off: bool


class RoomEvent(ApiModel):
    """Confirms a join, and follows each change of the other party's state."""

    type: Literal["room"] = "room"
    peer: RoomPeer | None = Field(description="Null until the other party has joined once.")


AnyRoomCommand = JoinCommand | StatusCommand | SignalMessage | LeaveCommand | PingCommand
AnyRoomEvent = RoomEvent | SignalMessage | PongEvent


class RoomSocketCommand(RootModel[AnyRoomCommand]):
    root: Annotated[AnyRoomCommand, Field(discriminator="type")]


class RoomSocketEvent(RootModel[AnyRoomEvent]):
    root: Annotated[AnyRoomEvent, Field(discriminator="type")]


SOCKET_MODELS: list[type[BaseModel]] = [RoomSocketCommand, RoomSocketEvent]
