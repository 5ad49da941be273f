"""Random hours around DST changes, checked against a definition that converts UTC to wall time."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, assume, given, settings
from hypothesis import strategies as st

from app.availability.rules import expand_open_intervals
from app.availability.schemas import AvailabilityRow
from app.bookings.requests import request_booking
from app.bookings.schemas import BookingRequest
from tests.helpers.availability import list_slots, put_availability

STEP = timedelta(minutes=15)
# Changes at 02:00, at midnight, by 30 min, by 2 h and on fractional offsets, then fixed offsets.
TRANSITIONS = {
    "America/New_York": ["03-14", "11-07"],
    "Europe/Berlin": ["03-28", "10-31"],
    "Australia/Melbourne": ["04-04", "10-03"],
    "America/Havana": ["03-14", "11-07"],
    "America/Santiago": ["04-04", "09-05"],
    "Australia/Lord_Howe": ["04-04", "10-03"],
    "Antarctica/Troll": ["03-28", "10-31"],
    "Pacific/Chatham": ["04-04", "09-26"],
    "America/St_Johns": ["03-14", "11-07"],
    "Asia/Kathmandu": ["03-14"],
    "Pacific/Kiritimati": ["11-07"],
    "Pacific/Pago_Pago": ["11-07"],
}
ZONE_DAYS = [
    (zone, date.fromisoformat(f"2027-{day}")) for zone, days in TRANSITIONS.items() for day in days
]
# Most bounds fall in the hours that a change skips or repeats.
MINUTES = st.one_of(st.integers(0, 16), st.integers(88, 96), st.integers(0, 96)).map(
    lambda step_count: step_count * 15
)


@st.composite
def draw_row(draw, transition_day):
    day = transition_day + timedelta(days=draw(st.sampled_from([0, 0, -1, 1])))
    start_minute, end_minute = sorted(draw(st.lists(MINUTES, min_size=2, max_size=2, unique=True)))
    return AvailabilityRow(
        weekday=day.isoweekday() % 7,
        start_minute=start_minute,
        end_minute=end_minute,
        exception_date=draw(st.sampled_from([None, day])),
        is_blocked=draw(st.sampled_from([False, False, False, True])),
    )


@st.composite
def draw_schedule(draw):
    zone_name, day = draw(st.sampled_from(ZONE_DAYS))
    return ZoneInfo(zone_name), day, draw(st.lists(draw_row(day), min_size=1, max_size=5))


def is_inside_hours(instant, zone, rows):
    wall_time = instant.astimezone(zone)
    minute = wall_time.hour * 60 + wall_time.minute
    day_rows = [row for row in rows if row.exception_date == wall_time.date()]
    if all(row.is_blocked for row in day_rows):
        weekday = wall_time.isoweekday() % 7
        day_rows += [row for row in rows if row.exception_date is None and row.weekday == weekday]
    covering_rows = [row for row in day_rows if row.start_minute <= minute < row.end_minute]
    return bool(covering_rows) and not any(row.is_blocked for row in covering_rows)


def list_instants(start, duration):
    return [start + STEP * index for index in range(duration // STEP)]


def get_range_start(day):
    return datetime.combine(day - timedelta(days=2), time(), UTC)


@settings(max_examples=500)
@given(draw_schedule())
def test_open_intervals_hold_exactly_the_instants_inside_her_hours(schedule):
    zone, day, rows = schedule

    intervals = expand_open_intervals(rows, zone, day - timedelta(days=4), day + timedelta(days=4))

    for instant in list_instants(get_range_start(day), timedelta(days=5)):
        is_open = any(start <= instant < end for start, end in intervals)
        assert is_open == is_inside_hours(instant, zone, rows), instant


# Each example creates its own artist, so the fixtures need no reset between examples.
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
@given(
    schedule=draw_schedule(),
    session_minutes=st.sampled_from([30, 45, 60]),
    notice_hours=st.sampled_from([0, 2, 12, 24]),
)
async def test_every_offered_slot_is_inside_her_hours_and_can_be_requested(
    factory, resources, client, clock, schedule, session_minutes, notice_hours
):
    zone, day, rows = schedule
    clock.set_time(get_range_start(day) + timedelta(minutes=7))
    artist = await factory.create_artist(time_zone=zone.key, session_minutes=session_minutes)
    json_rows = [row.model_dump(mode="json", by_alias=True) for row in rows]
    await put_availability(artist, *json_rows, minNoticeHours=notice_hours)

    bounds = [f"{day + timedelta(days=offset):%m-%d}" for offset in (-2, 3)]
    slots = await list_slots(client, artist, *bounds)
    assume(slots)

    for slot in slots:
        start_at = datetime.fromisoformat(f"2027-{slot}Z")
        instants = list_instants(start_at, timedelta(minutes=session_minutes))
        assert all(is_inside_hours(instant, zone, rows) for instant in instants), slot
        request = BookingRequest(artist_id=artist.id, start_at=start_at)
        # The session never commits, which keeps the client below the limit of pending requests.
        async with resources.database.open_write_session() as session:
            booking = await request_booking(session, client.id, request, None, clock())
        assert booking.expires_at > clock(), slot
