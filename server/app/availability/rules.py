"""Expands wall-clock availability to UTC slots. All intervals are half-open."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from app.models.artist import Artist
from app.models.availability import Availability

SLOT_STEP = timedelta(minutes=30)
BOOKING_HORIZON = timedelta(days=90)
# Expansion starts this long before `now` whatever range is requested, so that an interval that
# spans several days has the same start, and the same slots, in every request.
EXPANSION_LOOKBACK = timedelta(days=8)


class Interval(NamedTuple):
    start: datetime
    end: datetime


def get_weekday(day: date) -> int:
    """Return 0 for Sunday to 6 for Saturday."""
    return day.isoweekday() % 7


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    """Return the first instant of `day` in `zone`, in UTC."""
    return datetime.combine(day, time(), zone).astimezone(UTC)


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def subtract_interval(intervals: Iterable[Interval], removed: Interval) -> list[Interval]:
    remainders = []
    for start, end in intervals:
        remainders.append(Interval(start, min(end, removed.start)))
        remainders.append(Interval(max(start, removed.end), end))
    return [interval for interval in remainders if interval.start < interval.end]


def build_wall_interval(day: date, row: Availability) -> Interval:
    midnight = datetime.combine(day, time())
    return Interval(
        midnight + timedelta(minutes=row.start_minute), midnight + timedelta(minutes=row.end_minute)
    )


def expand_day(
    day: date, weekly_rows: Sequence[Availability], exception_rows: Sequence[Availability]
) -> list[Interval]:
    """Open exception rows replace the weekly rows; blocked rows subtract."""
    has_open_exception = any(not row.is_blocked for row in exception_rows)
    rows = exception_rows if has_open_exception else [*weekly_rows, *exception_rows]
    intervals = merge_intervals(build_wall_interval(day, row) for row in rows if not row.is_blocked)
    for row in rows:
        if row.is_blocked:
            intervals = subtract_interval(intervals, build_wall_interval(day, row))
    return intervals


def convert_to_utc(wall_time: datetime, zone: ZoneInfo, fold: int) -> datetime:
    """A `wall_time` that a DST change skips becomes the instant of the change."""
    while True:
        instant = wall_time.replace(tzinfo=zone, fold=fold).astimezone(UTC)
        if instant.astimezone(zone).replace(tzinfo=None) == wall_time:
            return instant
        wall_time += timedelta(minutes=1)


def expand_open_intervals(
    rows: Sequence[Availability], zone: ZoneInfo, first_day: date, last_day: date
) -> list[Interval]:
    weekly_rows: defaultdict[int, list[Availability]] = defaultdict(list)
    exception_rows: defaultdict[date, list[Availability]] = defaultdict(list)
    for row in rows:
        if row.exception_date is None:
            weekly_rows[row.weekday].append(row)
        else:
            exception_rows[row.exception_date].append(row)

    wall_intervals = []
    for day_index in range((last_day - first_day).days + 1):
        day = first_day + timedelta(days=day_index)
        wall_intervals += expand_day(day, weekly_rows[get_weekday(day)], exception_rows[day])

    # In a repeated hour, the later start and the earlier end keep the interval inside her hours.
    intervals = [
        Interval(convert_to_utc(start, zone, fold=1), convert_to_utc(end, zone, fold=0))
        for start, end in merge_intervals(wall_intervals)
    ]
    return merge_intervals(interval for interval in intervals if interval.start < interval.end)


def compute_slots(
    artist: Artist,
    rows: Sequence[Availability],
    booked_intervals: Sequence[Interval],
    requested_range: Interval,
    now: datetime,
) -> list[datetime]:
    """Return the bookable start times inside `requested_range`, in ascending order."""
    earliest_start = max(requested_range.start, now + timedelta(hours=artist.min_notice_hours))
    range_end = min(requested_range.end, now + BOOKING_HORIZON)
    duration = timedelta(minutes=artist.session_minutes)
    buffer = timedelta(minutes=artist.buffer_minutes)
    zone = ZoneInfo(artist.time_zone)
    first_day = (now - EXPANSION_LOOKBACK).astimezone(zone).date()
    last_day = (range_end + duration).astimezone(zone).date()

    def is_free(start: datetime) -> bool:
        return not any(
            start < booked.end + buffer and booked.start - buffer < start + duration
            for booked in booked_intervals
        )

    slots = []
    for interval in expand_open_intervals(rows, zone, first_day, last_day):
        start = interval.start
        while start + duration <= interval.end and start < range_end:
            if start >= earliest_start and is_free(start):
                slots.append(start)
            start += SLOT_STEP
    return slots
