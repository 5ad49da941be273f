from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel


class PortfolioImage(SQLModel, table=True):
    __tablename__ = "portfolio_image"
    __table_args__ = (UniqueConstraint("artist_id", "idempotency_key"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    artist_id: UUID = Field(foreign_key="artist.id")
    storage_path: str
    width: int
    height: int
    sort_order: int
    idempotency_key: str | None = None
    created_at: datetime
