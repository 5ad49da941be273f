from dev.application_factories import insert_avatar, insert_portfolio
from dev.seed.context import SeedContext

# Artist key to the look number of her avatar and those of her portfolio.
LOOKS = {
    "amara": (1, [2, 4, 7, 1, 9, 6, 11, 12]),
    "lena": (3, [8, 3, 10, 5]),
    "rosa": (6, [11, 6, 9, 2, 12]),
    "imani": (7, [1, 4, 7, 10, 2, 9]),
    "yuki": (5, [5, 8, 12, 3]),
    "chloe": (10, [3, 10, 6]),
    "dana": (12, [9, 12, 4, 8]),
}


async def seed_portfolios(context: SeedContext) -> None:
    storage = context.resources.storage
    for key, (avatar_look_number, look_numbers) in LOOKS.items():
        artist = context.artists[key]
        await insert_avatar(storage, artist, avatar_look_number)
        await insert_portfolio(context.session, storage, artist, look_numbers)
