"""Messages of the `/events` WebSocket."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from app.core.schemas import ApiModel


class ChangedResource(StrEnum):
    ACCOUNT = "account"
    APPLICATION = "application"
    BOOKING = "booking"
    CLIENT = "client"
    MESSAGES = "messages"
    NOTE = "note"
    NOTIFICATION = "notification"
    TICKET = "ticket"


class ReadyEvent(ApiModel):
    """Sent after authentication, and whenever events may have been lost: refetch everything."""

    type: Literal["ready"] = "ready"


class ChangeEvent(ApiModel):
    """Names a resource to refetch. For `messages` and `note`, `id` is the booking's id."""

    type: Literal["change"] = "change"
    resource: ChangedResource
    id: UUID


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


class AuthenticateCommand(ApiModel):
    type: Literal["authenticate"]
    access_token: str


class PingCommand(ApiModel):
    type: Literal["ping"]


class ServerEvent(RootModel[ReadyEvent | ChangeEvent | PongEvent]):
    root: Annotated[ReadyEvent | ChangeEvent | PongEvent, Field(discriminator="type")]


class EventSocketCommand(RootModel[AuthenticateCommand | PingCommand]):
    root: Annotated[AuthenticateCommand | PingCommand, Field(discriminator="type")]
