from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlmodel import Field, SQLModel

from app.models.base import build_enum_type


class SkinTone(StrEnum):
    PORCELAIN = "porcelain"
    FAIR = "fair"
    LIGHT = "light"
    MEDIUM = "medium"
    TAN = "tan"
    DARK = "dark"
    DEEP = "deep"
    RICH = "rich"


class Undertone(StrEnum):
    COOL = "cool"
    NEUTRAL = "neutral"
    WARM = "warm"
    OLIVE = "olive"


class SkinType(StrEnum):
    DRY = "dry"
    NORMAL = "normal"
    COMBINATION = "combination"
    OILY = "oily"


class ClientProfile(SQLModel, table=True):
    """The beauty profile that one artist keeps about one client. Only she may read it."""

    __tablename__ = "client_profile"
    __table_args__ = (
        ForeignKeyConstraint(
            ["artist_id", "client_id"],
            ["client_record.artist_id", "client_record.client_id"],
            ondelete="CASCADE",
        ),
    )

    artist_id: UUID = Field(primary_key=True)
    client_id: UUID = Field(primary_key=True, index=True)
    skin_tone: SkinTone | None = Field(default=None, sa_type=build_enum_type(SkinTone))
    undertone: Undertone | None = Field(default=None, sa_type=build_enum_type(Undertone))
    skin_type: SkinType | None = Field(default=None, sa_type=build_enum_type(SkinType))
    sensitivities: str = ""
    shade_matches: str = ""
    general_notes: str = ""
