from datetime import datetime
from uuid import UUID

from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.models.artist import ArtistRole, ArtistStatus, Currency


class PublicArtistFields(ApiModel):
    id: UUID
    display_name: str
    bio: str
    specialties: list[str]
    price_cents: int
    currency: Currency
    session_minutes: int
    time_zone: str
    is_accepting_bookings: bool


class OwnArtist(PublicArtistFields):
    email: str
    role: ArtistRole
    status: ArtistStatus
    listed: bool
    suspension_reason: str | None
    created_at: datetime


class ListedArtist(PublicArtistFields):
    pass


class ListedArtistPage(Page[ListedArtist]):
    pass
