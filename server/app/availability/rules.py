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
# Every current zone changes its offset at a multiple of this step.
OFFSET_CHANGE_STEP = timedelta(minutes=15)
ONE_DAY = timedelta(days=1)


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


def get_utc_offset(instant: datetime, zone: ZoneInfo) -> timedelta:
    return instant.astimezone(zone).utcoffset() or timedelta()


def list_offset_periods(zone: ZoneInfo, span: Interval) -> list[tuple[Interval, timedelta]]:
    """Split `span` at each change of `zone`'s UTC offset, and pair each part with its offset."""
    periods = []
    start = instant = span.start
    while instant < span.end:
        offset = get_utc_offset(start, zone)
        while instant < span.end and get_utc_offset(instant + ONE_DAY, zone) == offset:
            instant += ONE_DAY
        while instant < span.end and get_utc_offset(instant, zone) == offset:
            instant += OFFSET_CHANGE_STEP
        periods.append((Interval(start, instant), offset))
        start = instant
    return periods


def convert_to_utc(wall_intervals: Sequence[Interval], zone: ZoneInfo) -> list[Interval]:
    """Return the instants whose wall time is in `wall_intervals`, which are sorted.

    A wall time that a DST change skips has no instant, and one that it repeats has two.
    """
    if not wall_intervals:
        return []
    span = Interval(
        get_day_start(wall_intervals[0].start.date() - ONE_DAY, zone),
        get_day_start(wall_intervals[-1].end.date() + ONE_DAY, zone),
    )
    intervals = [
        Interval(
            max(start.replace(tzinfo=UTC) - offset, period.start),
            min(end.replace(tzinfo=UTC) - offset, period.end),
        )
        for period, offset in list_offset_periods(zone, span)
        for start, end in wall_intervals
    ]
    return merge_intervals(interval for interval in intervals if interval.start < interval.end)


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
    return convert_to_utc(merge_intervals(wall_intervals), zone)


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
            # A request for a slot that starts at `now` would already be expired.
            if start >= earliest_start and start > now and is_free(start):
                slots.append(start)
            start += SLOT_STEP
    return slots
