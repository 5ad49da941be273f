from uuid import UUID

from pydantic import Field

from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.portfolio.rules import MAX_IMAGE_COUNT


class PortfolioItem(ApiModel):
    id: UUID
    width: int
    height: int
    url: str
    thumbnail_url: str


class PortfolioPage(Page[PortfolioItem]):
    """The whole portfolio, cover first. `nextCursor` is always null."""


class PortfolioOrder(ApiModel):
    image_ids: list[UUID] = Field(
        max_length=MAX_IMAGE_COUNT,
        description="Images that are omitted follow these, in their current order.",
    )
