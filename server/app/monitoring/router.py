import secrets
from typing import Literal

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from sqlmodel import select

from app.core.errors import NotFoundError
from app.core.schemas import ApiModel
from app.dependencies import AppResources, BearerCredentials, Session

router = APIRouter(tags=["monitoring"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: Session) -> Health:
    """Answers 200 when PostgreSQL does."""
    await session.exec(select(1))
    return Health()


@router.head("/reachability", status_code=204, include_in_schema=False)
async def confirm_reachability() -> None:
    """The target of the app's connectivity probe."""


@router.get("/metrics", include_in_schema=False)
async def get_metrics(credentials: BearerCredentials, resources: AppResources) -> Response:
    """Answers 404 unless the bearer token equals METRICS_TOKEN."""
    expected_token = resources.settings.metrics_token
    if not (
        expected_token
        and credentials
        and secrets.compare_digest(
            credentials.credentials.encode(), expected_token.get_secret_value().encode()
        )
    ):
        raise NotFoundError("page")
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
