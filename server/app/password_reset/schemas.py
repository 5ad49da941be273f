from typing import Annotated

from pydantic import Field

from app.auth.schemas import Email, NewPassword
from app.core.schemas import ApiModel, Text


class ForgotPasswordRequest(ApiModel):
    email: Email


class ResetPasswordRequest(ApiModel):
    email: Email
    code: Annotated[Text, Field(min_length=1, max_length=32)]
    password: NewPassword
