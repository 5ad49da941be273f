from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from app.contact_safety.validation import NoContactDetails
from app.core.schemas import (
    STORABLE_TEXT_PATTERN,
    ApiModel,
    Text,
    TimeZoneName,
    build_validation_error,
)
from app.models.account import AccountKind


def normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise build_validation_error("Enter a valid e-mail address.") from None


def validate_terms_acceptance(is_accepted: bool) -> bool:
    if not is_accepted:
        raise build_validation_error("Confirm that you're 18 or over and accept the guidelines.")
    return is_accepted


Email = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
Password = Annotated[str, StringConstraints(max_length=128, pattern=STORABLE_TEXT_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=10)]


class LoginRequest(ApiModel):
    email: Email
    password: Password


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword
    accepted_terms: Annotated[bool, AfterValidator(validate_terms_acceptance)]


class ClientSignupRequest(SignupRequest):
    first_name: Annotated[Text, Field(min_length=1, max_length=40), NoContactDetails]
    time_zone: TimeZoneName


class RefreshRequest(ApiModel):
    refresh_token: Annotated[Text, Field(max_length=200)]


class TokenPair(ApiModel):
    account_id: UUID
    account_kind: AccountKind
    access_token: str
    refresh_token: str
