from dev.seed.context import SeedContext


async def seed_support(context: SeedContext) -> None:
    pass
