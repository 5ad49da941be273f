"""Annotated dependencies of the routes."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from app.artists.rules import ensure_approved
from app.auth.principal import (
    Principal,
    Role,
    authenticate_token,
    build_session_expired_error,
    prevent_account_deletion,
)
from app.core.errors import ForbiddenError
from app.core.schemas import STORABLE_TEXT_PATTERN
from app.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_request_time(request: Request) -> datetime:
    return (await get_resources(request)).clock()


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield a read-only session for GET, and otherwise a transaction."""
    resources = await get_resources(request)
    is_read = request.method == "GET"
    open_context = resources.database.open_read_session if is_read else resources.open_transaction
    async with open_context() as session:
        yield session


async def get_remote_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


AppResources = Annotated[Resources, Depends(get_resources)]
Now = Annotated[datetime, Depends(get_request_time)]
# scope="function" commits before the response is sent.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
RemoteAddress = Annotated[str, Depends(get_remote_address)]
IdempotencyKey = Annotated[
    str | None,
    Header(alias="Idempotency-Key", min_length=1, max_length=100, pattern=STORABLE_TEXT_PATTERN),
]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


class AccessRule:
    """Authenticates the request, then requires one of `roles` and optionally approval."""

    def __init__(self, *roles: Role, requires_approval: bool = False) -> None:
        self.roles = roles
        self.requires_approval = requires_approval

    async def __call__(
        self, request: Request, credentials: BearerCredentials, session: Session
    ) -> Principal:
        if credentials is None:
            raise build_session_expired_error()
        resources = await get_resources(request)
        principal = await authenticate_token(
            session, credentials.credentials, resources.settings, resources.clock()
        )
        if principal.role not in self.roles:
            raise ForbiddenError("wrong_role", "This account can't do that.")
        if self.requires_approval:
            ensure_approved(principal.status)
        if request.method != "GET":
            await prevent_account_deletion(session, principal)
        return principal


AnyUser = Annotated[Principal, Depends(AccessRule(*Role))]
ArtistOrDirector = Annotated[Principal, Depends(AccessRule(Role.ARTIST, Role.DIRECTOR))]
AnyArtist = Annotated[Principal, Depends(AccessRule(Role.ARTIST))]
ApprovedArtist = Annotated[Principal, Depends(AccessRule(Role.ARTIST, requires_approval=True))]
Director = Annotated[Principal, Depends(AccessRule(Role.DIRECTOR))]
AnyClient = Annotated[Principal, Depends(AccessRule(Role.CLIENT))]
