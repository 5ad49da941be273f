from datetime import timedelta

from fastapi import APIRouter

from app.account_deletion import service
from app.adapters.rate_limiter import RateLimit
from app.auth.schemas import Password
from app.core.schemas import ApiModel
from app.dependencies import AnyUser, AppResources, Now, Session

DELETION_LIMIT = RateLimit("account-deletion", 10, timedelta(minutes=15))

router = APIRouter(tags=["auth"])


class AccountDeletionRequest(ApiModel):
    password: Password


@router.post("/account/delete", status_code=204)
async def delete_account(
    body: AccountDeletionRequest, user: AnyUser, session: Session, resources: AppResources, now: Now
) -> None:
    """A wrong password is 422, because an app answers 401 by refreshing and repeating."""
    await resources.rate_limiter.count_request(DELETION_LIMIT, user.account_id)
    # Releases authentication's shared lock, on which two concurrent deletions would deadlock.
    await session.rollback()
    await service.delete_account(session, resources.storage, user, body.password, now)
