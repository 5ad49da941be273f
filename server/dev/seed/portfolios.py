from dev.seed.context import SeedContext


async def seed_portfolios(context: SeedContext) -> None:
    pass
