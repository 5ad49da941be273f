"""Base model and field types of the API."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# PostgreSQL cannot store NUL. Matching the pattern also rejects lone surrogates.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"
MIN_YEAR = 2000
MAX_YEAR = 2200


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def build_validation_error(message: str) -> PydanticCustomError:
    """Return an error whose `message` reaches the user unchanged."""
    return PydanticCustomError("user_message", "{message}", {"message": message})


@cache
def get_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"Factory", "localtime"})


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise build_validation_error("We don't recognize that time zone.")
    return name


def validate_date(day: date) -> date:
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise build_validation_error("That date is out of range.")
    return day


def validate_instant(instant: datetime) -> datetime:
    validate_date(instant.date())
    return instant.astimezone(UTC)


# Every string that reaches the database is a Text with a max_length.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=STORABLE_TEXT_PATTERN)]
TimeZoneName = Annotated[Text, AfterValidator(validate_time_zone)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_instant)]
CalendarDate = Annotated[date, AfterValidator(validate_date)]
