from dev.seed.context import SeedContext


async def seed_client_records(context: SeedContext) -> None:
    pass
