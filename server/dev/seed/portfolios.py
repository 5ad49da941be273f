from dev.application_factories import insert_avatar, insert_portfolio
from dev.seed.context import SeedContext

# Artist key to the look number of her avatar and those of her portfolio.
LOOKS = {
    "amara": (5, [1, 4, 7, 2, 9, 6, 11, 12]),
    "lena": (6, [12, 3, 8, 9]),
    "rosa": (1, [10, 7, 4, 2, 8]),
    "imani": (3, [3, 6, 4, 5, 1, 2]),
    "yuki": (4, [4, 8, 12, 10]),
    "chloe": (9, [6, 11, 2]),
    "dana": (12, [8, 12, 5, 7]),
}


async def seed_portfolios(context: SeedContext) -> None:
    storage = context.resources.storage
    for key, (avatar_look_number, look_numbers) in LOOKS.items():
        artist = context.artists[key]
        await insert_avatar(storage, artist, avatar_look_number)
        await insert_portfolio(context.session, storage, artist, look_numbers)
