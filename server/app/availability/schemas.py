from typing import Literal

from pydantic import Field, ValidationInfo, field_validator

from app.core.schemas import ApiModel, CalendarDate, build_validation_error

MINUTES_PER_DAY = 1440
# A year of blocked dates fits beside the weekly rows, and the body stays below the JSON limit.
MAX_ROW_COUNT = 500


class AvailabilityRow(ApiModel):
    """A half-open interval of wall-clock time in the artist's time zone."""

    weekday: int = Field(ge=0, le=6, description="0 is Sunday. Ignored in an exception row.")
    start_minute: int = Field(ge=0, lt=MINUTES_PER_DAY)
    end_minute: int = Field(ge=1, le=MINUTES_PER_DAY)
    exception_date: CalendarDate | None = Field(default=None, description="Null in a weekly row.")
    is_blocked: bool = False

    @field_validator("end_minute")
    @classmethod
    def validate_end_minute(cls, end_minute: int, info: ValidationInfo) -> int:
        if end_minute <= info.data.get("start_minute", 0):
            raise build_validation_error("The end must be after the start.")
        return end_minute


class AvailabilitySettings(ApiModel):
    rows: list[AvailabilityRow] = Field(max_length=MAX_ROW_COUNT)
    buffer_minutes: Literal[0, 15, 30]
    min_notice_hours: Literal[0, 2, 12, 24]
