from datetime import timedelta

from fastapi import APIRouter, Response

from app.adapters.rate_limiter import RateLimit
from app.auth import accounts, tokens
from app.auth.principal import build_session_expired_error
from app.auth.schemas import (
    ClientSignupRequest,
    LoginRequest,
    RefreshRequest,
    SignupRequest,
    TokenPair,
)
from app.core.error_handlers import build_error_response
from app.dependencies import AppResources, Now, RemoteAddress, Session

SIGNUP_LIMIT = RateLimit("signup", 30, timedelta(hours=1))
LOGIN_ADDRESS_LIMIT = RateLimit("login-address", 100, timedelta(minutes=15))
LOGIN_EMAIL_LIMIT = RateLimit("login-email", 20, timedelta(minutes=15))

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201)
async def sign_up_artist(
    body: SignupRequest, address: RemoteAddress, session: Session, resources: AppResources, now: Now
) -> TokenPair:
    await resources.rate_limiter.count_request(SIGNUP_LIMIT, address)
    account = await accounts.create_artist_account(session, body.email, body.password, now)
    return tokens.issue_tokens(session, account, resources.settings, now)


@router.post("/client/signup", status_code=201)
async def sign_up_client(
    body: ClientSignupRequest,
    address: RemoteAddress,
    session: Session,
    resources: AppResources,
    now: Now,
) -> TokenPair:
    await resources.rate_limiter.count_request(SIGNUP_LIMIT, address)
    account = await accounts.create_client_account(session, body, now)
    return tokens.issue_tokens(session, account, resources.settings, now)


@router.post("/auth/login")
async def log_in(
    body: LoginRequest, address: RemoteAddress, session: Session, resources: AppResources, now: Now
) -> TokenPair:
    await resources.rate_limiter.count_request(LOGIN_ADDRESS_LIMIT, address)
    await resources.rate_limiter.count_request(LOGIN_EMAIL_LIMIT, body.email)
    account = await accounts.verify_credentials(session, body.email, body.password)
    return tokens.issue_tokens(session, account, resources.settings, now)


@router.post("/auth/refresh", response_model=TokenPair)
async def refresh_tokens(
    body: RefreshRequest, session: Session, resources: AppResources, now: Now
) -> TokenPair | Response:
    token_pair = await tokens.rotate_tokens(session, body.refresh_token, resources.settings, now)
    return token_pair or build_error_response(build_session_expired_error())


@router.post("/auth/logout", status_code=204)
async def log_out(body: RefreshRequest, session: Session) -> None:
    await tokens.revoke_token_family(session, body.refresh_token)
