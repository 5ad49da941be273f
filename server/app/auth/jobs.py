from datetime import timedelta

from sqlmodel import col, delete

from app.jobs import Job
from app.models.account import RefreshToken
from app.resources import Resources


async def remove_expired_tokens(resources: Resources) -> None:
    now = resources.clock()
    async with resources.open_transaction() as session:
        await session.exec(delete(RefreshToken).where(col(RefreshToken.expires_at) <= now))


JOBS = [Job(remove_expired_tokens, timedelta(hours=1))]
