from dev.seed.context import SeedContext


async def seed_messages(context: SeedContext) -> None:
    pass
