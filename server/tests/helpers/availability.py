"""Sets an artist's hours and reads her slots through the API."""


def parse_minute(wall_time):
    hour, minute = wall_time.split(":")
    return int(hour) * 60 + int(minute)


def build_row(day, start, end, is_blocked=False):
    """`day` is a weekday (0 is Sunday) or an exception date; `start` and `end` are "HH:MM"."""
    is_exception = isinstance(day, str)
    return {
        "weekday": 0 if is_exception else day,
        "startMinute": parse_minute(start),
        "endMinute": parse_minute(end),
        "exceptionDate": day if is_exception else None,
        "isBlocked": is_blocked,
    }


async def put_availability(artist, *rows, **rules):
    body = {"rows": rows, "bufferMinutes": 0, "minNoticeHours": 0, **rules}
    return await artist.api.put("/availability", json=body)


async def list_slots(client, artist, range_start, range_end):
    """The bounds are UTC dates or instants of 2027, and the result is "MM-DDTHH:MM" in UTC."""
    parameters = {
        name: f"2027-{bound}Z" if "T" in bound else f"2027-{bound}T00:00Z"
        for name, bound in [("from", range_start), ("to", range_end)]
    }
    response = await client.api.get(f"/client/artists/{artist.id}/slots", params=parameters)
    assert response.status_code == 200
    return [slot["startAt"][5:16] for slot in response.json()["items"]]
