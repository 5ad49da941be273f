from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.applications.schemas import ArtistApplication
from app.artists.schemas import ListedArtist, OwnArtist, PublicArtistFields
from app.core.pagination import Page, PageQuery
from app.core.schemas import ApiModel, Text
from app.models.artist import ArtistStatus
from app.models.artist_flag import FlagKind
from app.models.director_action import DirectorActionKind
from app.portfolio.schemas import PortfolioItem


class DirectorReason(ApiModel):
    reason: Annotated[Text, Field(min_length=1, max_length=500)] = Field(
        description="Shown to the artist and to directors, never to clients."
    )


class QueuedApplication(ArtistApplication):
    artist: ListedArtist
    is_resubmission: bool


class QueuedApplicationPage(Page[QueuedApplication]):
    pass


class RosterFilter(StrEnum):
    ALL = "all"
    FLAGGED = "flagged"
    SUSPENDED = "suspended"


class RosterQuery(PageQuery):
    search: Annotated[Text, Field(max_length=100)] = Field(
        default="", description="Part of a name or an e-mail address. Ignores case and accents."
    )
    filter: RosterFilter = RosterFilter.ALL


class RosterEntry(PublicArtistFields):
    """An approved or suspended artist. The counts are of flags that are not dismissed."""

    status: ArtistStatus
    late_cancellation_count: int
    no_show_count: int


class RosterPage(Page[RosterEntry]):
    pass


class OpenFlag(ApiModel):
    id: UUID
    kind: FlagKind
    created_at: datetime
    booking_start_at: datetime
    client_first_name: str
    cancel_reason: str | None


class ArtistReview(OwnArtist):
    portfolio: list[PortfolioItem]
    applications: list[ArtistApplication] = Field(description="Newest first.")
    flags: list[OpenFlag] = Field(description="Those not dismissed, newest first.")


class RecordedAction(ApiModel):
    id: UUID
    kind: DirectorActionKind
    reason: str | None
    created_at: datetime
    director_id: UUID
    director_email: str | None = Field(description="Null once the director's account is deleted.")


class RecordedActionPage(Page[RecordedAction]):
    pass
