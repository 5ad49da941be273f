"""Hours, six months of history, upcoming sessions and requests of the busy artist."""

import random
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from app.availability.rules import get_weekday
from app.models.availability import Availability
from app.models.booking import BookingStatus, NoShowParty
from dev import factories
from dev.seed.context import SeedContext

WEEKLY_HOURS = {
    1: [(10, 13), (14, 18)],
    2: [(11, 18)],
    3: [(9, 13), (14, 16)],
    4: [(15, 20)],
    6: [(10, 15)],
}
# Goal and makeup list.
LESSONS = [
    (
        "Soft glam for my sister's wedding",
        "Skin tint, shade 11\nWarm neutrals palette\nCream blush in Fig\nBrown gel liner",
    ),
    ("Five-minute office face", "Tinted moisturizer\nClear brow gel\nMascara\nLip balm"),
    ("Winged liner for hooded eyes", "Felt-tip liner\nEye primer\nTaupe shadow\nMicellar water"),
    ("Color-correcting dark circles", "Peach corrector\nSerum concealer\nLoose powder"),
    ("A red lip that stays put", "Blue-red lipstick\nLip liner in Cherry\nLip brush"),
    ("Base that lasts", "Gripping primer\nLong-wear foundation\nSetting spray"),
    ("Party eyes", "Bronze glitter topper\nBlack kohl\nHalf lashes"),
    ("Natural contour for a round face", "Cream bronzer\nAngled brush\nLiquid highlighter"),
]
RETURNING_CLIENTS = [
    "priya",
    "jules",
    "noor",
    "elena",
    "grace",
    "tomoko",
    "aisha",
    "hannah",
    "meera",
    "camille",
    "olivia",
]
# Client, goal, age of the request, index of the working day after tomorrow.
REQUESTS = [
    (
        "maya",
        "My foundation goes patchy by noon. I want a ten-minute routine that lasts.",
        timedelta(hours=22, minutes=8),
        0,
    ),
    ("jules", "Ready to try a smoky eye for a gallery opening.", timedelta(hours=9, minutes=55), 1),
    ("sofia", "Brows! I over-plucked.", timedelta(minutes=80), 1),
    ("zara", "Something fresh for a job interview.", timedelta(hours=30), 2),
]
# Every 9th past booking takes the next of these outcomes; the others are completed.
UNUSUAL_OUTCOMES: list[tuple[BookingStatus, dict[str, object]]] = [
    (BookingStatus.CANCELLED_CLIENT, {"cancel_reason": "Came down with a cold, sorry!"}),
    (BookingStatus.NO_SHOW, {"no_show_party": NoShowParty.CLIENT}),
    (BookingStatus.INCOMPLETE, {}),
    (BookingStatus.CANCELLED_ARTIST, {"cancel_reason": "I'm on set that day."}),
]
HISTORY_DAY_COUNT = 180
UPCOMING_DAY_COUNT = 12


def get_local_instant(context: SeedContext, day: date, hour: int) -> datetime:
    return datetime.combine(day, time(hour), ZoneInfo(context.artists["amara"].time_zone))


def get_local_day(context: SeedContext, day_offset: int) -> date:
    zone = ZoneInfo(context.artists["amara"].time_zone)
    return context.now.astimezone(zone).date() + timedelta(days=day_offset)


def choose_start_times(context: SeedContext, generator: random.Random) -> list[datetime]:
    """The last hour of each working day stays free for the requests."""
    start_times = []
    for day_offset in range(-HISTORY_DAY_COUNT, UPCOMING_DAY_COUNT):
        day = get_local_day(context, day_offset)
        intervals = WEEKLY_HOURS.get(get_weekday(day), [])
        hours = [hour for start, end in intervals for hour in range(start, end)][:-1]
        if day_offset == 0:
            hours = [11, 14, 17]
        else:
            # The practice grows towards today.
            probability = 0.3 + day_offset / 800
            hours = [hour for hour in hours if generator.random() < probability]
        start_times += [get_local_instant(context, day, hour) for hour in hours]
    # A session near the current time would collide with the dev panel's due session.
    return [start for start in start_times if abs(start - context.now) > timedelta(minutes=70)]


async def seed_sessions(context: SeedContext) -> None:
    generator = random.Random(7)
    for index, start_at in enumerate(choose_start_times(context, generator)):
        status, fields = BookingStatus.COMPLETED, dict[str, object]()
        if start_at > context.now:
            status = BookingStatus.CONFIRMED
        elif index % 9 == 8:
            status, fields = UNUSUAL_OUTCOMES[index // 9 % len(UNUSUAL_OUTCOMES)]
        goal_note, client_products = generator.choice(LESSONS)
        booking = await factories.insert_booking(
            context.session,
            context.artists["amara"],
            context.clients[RETURNING_CLIENTS[index * 4 % len(RETURNING_CLIENTS)]],
            start_at,
            status,
            created_at=min(start_at, context.now) - timedelta(days=3),
            goal_note=goal_note,
            client_products=client_products,
            **fields,
        )
        context.bookings.append(booking)


async def seed_requests(context: SeedContext) -> None:
    days = [get_local_day(context, day_offset) for day_offset in range(2, 9)]
    working_days = [day for day in days if get_weekday(day) in WEEKLY_HOURS]
    for index, (client_key, goal_note, age, day_index) in enumerate(REQUESTS):
        day = working_days[day_index]
        last_hour = WEEKLY_HOURS[get_weekday(day)][-1][1] - 1
        booking = await factories.insert_booking(
            context.session,
            context.artists["amara"],
            context.clients[client_key],
            get_local_instant(context, day, last_hour),
            BookingStatus.REQUESTED,
            created_at=context.now - age,
            goal_note=goal_note,
            client_products=LESSONS[index][1],
        )
        context.bookings.append(booking)


def seed_availability(context: SeedContext) -> None:
    artist = context.artists["amara"]
    factories.insert_weekly_hours(context.session, artist, WEEKLY_HOURS)
    factories.insert_weekly_hours(context.session, context.artists["rosa"], WEEKLY_HOURS)
    for day_offset, start_hour, end_hour, is_blocked in [(13, 0, 24, True), (35, 10, 14, False)]:
        day = get_local_day(context, day_offset)
        context.session.add(
            Availability(
                artist_id=artist.id,
                weekday=get_weekday(day),
                start_minute=start_hour * 60,
                end_minute=end_hour * 60,
                exception_date=day,
                is_blocked=is_blocked,
            )
        )


async def seed_bookings(context: SeedContext) -> None:
    seed_availability(context)
    await seed_sessions(context)
    await seed_requests(context)
    context.bookings.sort(key=lambda booking: booking.start_at)
