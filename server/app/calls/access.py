"""Room tokens and relay credentials."""

import base64
import hmac
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.bookings.rules import get_party
from app.bookings.state import get_own_booking
from app.calls.attendance import list_connections
from app.calls.rules import ensure_room_open
from app.calls.schemas import IceServer, RoomAccess
from app.core.errors import UnauthorizedError
from app.core.security import decode_token, encode_token
from app.core.settings import Settings
from app.models.booking import Booking, Party

ROOM_TOKEN_AUDIENCE = "room"
# Covers a relay whose clock is ahead, so that an ICE restart works until the room closes.
RELAY_CREDENTIAL_MARGIN = timedelta(minutes=5)


def build_ice_servers(booking: Booking, party: Party, settings: Settings) -> list[IceServer]:
    """Return credentials in the format of coturn's `use-auth-secret`."""
    if not settings.turn_url:
        return []
    expires_at = booking.room_closes_at + RELAY_CREDENTIAL_MARGIN
    username = f"{int(expires_at.timestamp())}:{booking.room_name}-{party}"
    secret = settings.turn_secret.get_secret_value()
    credential = base64.b64encode(hmac.digest(secret.encode(), username.encode(), "sha1")).decode()
    urls = [url.strip() for url in settings.turn_url.split(",")]
    return [IceServer(urls=urls, username=username, credential=credential)]


async def grant_room_access(
    session: AsyncSession, booking_id: UUID, user_id: UUID, settings: Settings, now: datetime
) -> RoomAccess:
    booking = await get_own_booking(session, booking_id, user_id)
    ensure_room_open(booking, await list_connections(session, booking.id), now)
    party = get_party(booking, user_id)
    claims = {"sub": str(booking.id), "party": party.value}
    return RoomAccess(
        token=encode_token(
            claims, ROOM_TOKEN_AUDIENCE, booking.room_closes_at, settings.jwt_secret
        ),
        ice_servers=build_ice_servers(booking, party, settings),
        ice_transport_policy=settings.ice_transport_policy,
    )


def authenticate_room_token(
    token: str, booking_id: UUID, settings: Settings, now: datetime
) -> Party:
    claims = decode_token(token, ROOM_TOKEN_AUDIENCE, now, settings.jwt_secret)
    if claims is None or claims["sub"] != str(booking_id):
        raise UnauthorizedError("invalid_room_token", "You can't join this session.")
    return Party(claims["party"])
