from datetime import timedelta

from fastapi import APIRouter, Response

from app.adapters.rate_limiter import RateLimit
from app.core.error_handlers import build_error_response
from app.core.errors import InvalidInputError
from app.dependencies import AppResources, Now, RemoteAddress, Session
from app.password_reset import service
from app.password_reset.schemas import ForgotPasswordRequest, ResetPasswordRequest

FORGOT_ADDRESS_LIMIT = RateLimit("forgot-address", 30, timedelta(minutes=15))
FORGOT_EMAIL_LIMIT = RateLimit("forgot-email", 5, timedelta(minutes=15))
RESET_ADDRESS_LIMIT = RateLimit("reset-address", 60, timedelta(minutes=15))
INVALID_CODE_MESSAGE = "That code is wrong or has expired."

router = APIRouter(tags=["auth"])


@router.post("/auth/forgot", status_code=204)
async def request_password_reset(
    body: ForgotPasswordRequest,
    address: RemoteAddress,
    session: Session,
    resources: AppResources,
    now: Now,
) -> None:
    await resources.rate_limiter.count_request(FORGOT_ADDRESS_LIMIT, address)
    await resources.rate_limiter.count_request(FORGOT_EMAIL_LIMIT, body.email)
    await service.request_reset(session, body.email, now)


@router.post("/auth/reset", status_code=204, response_model=None)
async def reset_password(
    body: ResetPasswordRequest,
    address: RemoteAddress,
    session: Session,
    resources: AppResources,
    now: Now,
) -> Response | None:
    await resources.rate_limiter.count_request(RESET_ADDRESS_LIMIT, address)
    if await service.reset_password(session, body, now):
        return None
    return build_error_response(InvalidInputError("code", INVALID_CODE_MESSAGE, "invalid_code"))
