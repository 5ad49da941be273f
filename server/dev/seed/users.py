"""The test accounts. Each signs in as `<key>@example.com` with factories.TEST_PASSWORD."""

from datetime import timedelta
from typing import Any

from app.models.artist import ArtistRole, ArtistStatus, Currency
from dev import factories
from dev.seed.context import SeedContext

ARTISTS: dict[str, dict[str, Any]] = {
    "amara": {
        "display_name": "Amara Okafor",
        "bio": "Ten years behind the brush, from bridal suites to backstage. "
        "I teach looks you can repeat on a weekday morning, with the makeup you already own.",
        "specialties": ["bridal", "everyday", "evening"],
        "session_minutes": 45,
    },
    "lena": {
        "display_name": "Lena Fischer",
        "bio": "Skin first, color second. Gentle lessons for beginners and mature skin.",
        "specialties": ["everyday", "mature_skin"],
        "price_cents": 4500,
        "currency": Currency.EUR,
        "session_minutes": 30,
        "time_zone": "Europe/Berlin",
    },
    "rosa": {
        "display_name": "Rosa Delgado",
        "bio": "Graphic liner, bold lips and everything that survives a night out.",
        "specialties": ["editorial", "evening"],
        "price_cents": 7000,
        "time_zone": "America/Los_Angeles",
    },
    "new": {"status": ArtistStatus.DRAFT, "display_name": "", "specialties": []},
    "imani": {
        "status": ArtistStatus.APPLICANT,
        "display_name": "Imani Cole",
        "bio": "Eight years of bridal and editorial work, "
        "with a soft spot for deep skin and bold color.",
        "specialties": ["bridal", "editorial"],
        "price_cents": 8000,
    },
    "yuki": {
        "status": ArtistStatus.APPLICANT,
        "display_name": "Yuki Mori",
        "bio": "Light layers and clever placement, especially for hooded eyes and monolids.",
        "specialties": ["everyday", "editorial"],
        "price_cents": 5500,
        "session_minutes": 45,
    },
    "chloe": {
        "status": ArtistStatus.REJECTED,
        "display_name": "Chloe Martin",
        "bio": "Counter artist turned freelancer. I love a fresh, five-minute face.",
        "price_cents": 3500,
        "session_minutes": 30,
    },
    "dana": {
        "status": ArtistStatus.SUSPENDED,
        "suspension_reason": "Three late cancellations in one month.",
        "display_name": "Dana Whitfield",
        "bio": "Red carpet technique for real life.",
        "specialties": ["evening"],
        "price_cents": 9000,
    },
    "director": {"role": ArtistRole.DIRECTOR, "display_name": "Beauty director"},
}

CLIENT_TIME_ZONES = {
    "Priya": "Europe/London",
    "Maya": "America/Chicago",
    "Jules": "Europe/Paris",
    "Sofia": "America/Los_Angeles",
    "Noor": "Asia/Dubai",
    "Elena": "America/New_York",
    "Grace": "America/New_York",
    "Tomoko": "Asia/Tokyo",
    "Aisha": "America/Toronto",
    "Hannah": "Australia/Melbourne",
    "Meera": "Asia/Kolkata",
    "Camille": "America/Denver",
    "Olivia": "America/New_York",
    "Zara": "Europe/London",
}


async def seed_users(context: SeedContext) -> None:
    defaults = {"time_zone": "America/New_York", "buffer_minutes": 15, "min_notice_hours": 2}
    for index, (key, fields) in enumerate(ARTISTS.items()):
        created_at = context.now - timedelta(days=240 - index * 25)
        context.artists[key] = await factories.insert_artist(
            context.session, created_at, f"{key}@example.com", **(defaults | fields)
        )
    for first_name, time_zone in CLIENT_TIME_ZONES.items():
        key = first_name.lower()
        context.clients[key] = await factories.insert_client(
            context.session,
            context.now - timedelta(days=220),
            f"{key}@example.com",
            first_name=first_name,
            time_zone=time_zone,
        )
