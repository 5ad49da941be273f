from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from app.contact_safety.validation import NoContactDetails
from app.core.pagination import Page, PageQuery
from app.core.schemas import ApiModel, Text, TimeZoneName, build_validation_error
from app.models.artist import ArtistRole, ArtistStatus, Currency
from app.portfolio.schemas import PortfolioItem

MIN_PRICE_CENTS = 500
MAX_PRICE_CENTS = 50_000


class Specialty(StrEnum):
    BRIDAL = "bridal"
    EVERYDAY = "everyday"
    EDITORIAL = "editorial"
    EVENING = "evening"
    NATURAL = "natural"
    BEGINNERS = "beginners"
    MATURE_SKIN = "mature_skin"
    DEEP_SKIN = "deep_skin"
    BROWS = "brows"
    SPECIAL_EFFECTS = "special_effects"


def validate_price(price_cents: int) -> int:
    if not MIN_PRICE_CENTS <= price_cents <= MAX_PRICE_CENTS:
        raise build_validation_error("Choose a price from 5 to 500.")
    return price_cents


def remove_duplicates(specialties: list[Specialty]) -> list[Specialty]:
    return list(dict.fromkeys(specialties))


class ProfileUpdate(ApiModel):
    display_name: Annotated[Text, Field(min_length=2, max_length=40), NoContactDetails]
    bio: Annotated[Text, Field(max_length=500), NoContactDetails]
    specialties: Annotated[list[Specialty], AfterValidator(remove_duplicates)]
    price_cents: Annotated[int, AfterValidator(validate_price)] = Field(
        description=f"From {MIN_PRICE_CENTS} to {MAX_PRICE_CENTS}."
    )
    currency: Currency
    session_minutes: Literal[30, 45, 60]
    time_zone: TimeZoneName


class PreferencesUpdate(ApiModel):
    """An omitted field is unchanged."""

    time_zone: TimeZoneName | None = None
    is_accepting_bookings: bool | None = None


class PublicArtistFields(ApiModel):
    id: UUID
    display_name: str
    avatar_url: str | None
    bio: str
    specialties: list[Specialty]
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
    portfolio: list[PortfolioItem]


class ListedArtistPage(Page[ListedArtist]):
    pass


class ListedArtistQuery(PageQuery):
    specialty: Specialty | None = None
