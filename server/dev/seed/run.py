"""Fills an empty database with a practice whose dates are relative to today."""

from sqlmodel import select

from app.models.account import Account
from app.resources import Resources
from dev.seed.applications import seed_applications
from dev.seed.bookings import seed_bookings
from dev.seed.client_records import seed_client_records
from dev.seed.context import SeedContext
from dev.seed.messages import seed_messages
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import seed_notifications
from dev.seed.portfolios import seed_portfolios
from dev.seed.support import seed_support
from dev.seed.users import seed_users

SEED_STEPS = (
    seed_users,
    seed_bookings,
    seed_portfolios,
    seed_applications,
    seed_client_records,
    seed_messages,
    seed_support,
    seed_moderation,
    seed_notifications,
)


async def seed_if_empty(resources: Resources) -> None:
    async with resources.open_transaction() as session:
        if (await session.exec(select(Account.id).limit(1))).first():
            return
        context = SeedContext(resources, session, resources.clock())
        for seed_step in SEED_STEPS:
            await seed_step(context)
            await session.flush()
