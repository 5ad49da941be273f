from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.pagination import Page, PageQuery
from app.core.schemas import ApiModel, Text
from app.models.artist import Currency
from app.models.booking import BookingStatus
from app.models.client_profile import SkinTone, SkinType, Undertone


class ClientSort(StrEnum):
    RECENT = "recent"
    NAME = "name"
    SESSION_COUNT = "session_count"


class ClientQuery(PageQuery):
    search: Annotated[Text, Field(max_length=100)] = Field(
        default="", description="Part of the name or label. Case and accents are ignored."
    )
    sort: ClientSort = ClientSort.RECENT


class ClientSummary(ApiModel):
    id: UUID
    first_name: str
    label: str
    is_blocked: bool
    session_count: int = Field(description="The number of completed sessions.")
    last_session_at: datetime | None
    next_session_at: datetime | None


class ClientPage(Page[ClientSummary]):
    pass


class ClientTotal(ApiModel):
    currency: Currency
    total_cents: int


class ClientNextSession(ApiModel):
    id: UUID
    start_at: datetime
    goal_note: str


class ClientDetail(ClientSummary):
    time_zone: str
    first_accepted_at: datetime
    totals: list[ClientTotal] = Field(description="The prices of completed sessions, by currency.")
    next_session: ClientNextSession | None
    nearest_booking_id: UUID = Field(description="The accepted booking that starts nearest to now.")


class ClientHistoryEntry(ApiModel):
    id: UUID = Field(description="The booking's id.")
    status: BookingStatus
    start_at: datetime
    goal_note: str
    private_notes: str
    recommended_products: str


class ClientHistoryPage(Page[ClientHistoryEntry]):
    pass


class BeautyProfile(ApiModel):
    label: str
    skin_tone: SkinTone | None = None
    undertone: Undertone | None = None
    skin_type: SkinType | None = None
    sensitivities: str = ""
    shade_matches: str = ""
    general_notes: str = ""


class BeautyProfileUpdate(ApiModel):
    """An omitted field is unchanged."""

    label: Annotated[Text, Field(max_length=40)] = ""
    skin_tone: SkinTone | None = None
    undertone: Undertone | None = None
    skin_type: SkinType | None = None
    sensitivities: Annotated[Text, Field(max_length=200)] = ""
    shade_matches: Annotated[Text, Field(max_length=500)] = ""
    general_notes: Annotated[Text, Field(max_length=2000)] = ""
