import base64
import json
from datetime import timedelta

import pytest

from tests.helpers.pages import list_pages


@pytest.fixture
def add_client(factory, artist, clock):
    """Creates a client with one completed session on each of `days_ago`."""

    async def add_client(first_name, *days_ago):
        client = await factory.create_client(first_name=first_name)
        for day_count in days_ago:
            start_at = clock.now - timedelta(days=day_count)
            await factory.create_booking(artist, client, start_at, "completed")
        return client

    return add_client


async def list_names(artist, **params):
    response = await artist.api.get("/clients", params=params)
    return [item["firstName"] for item in response.json()["items"]]


async def test_request_makes_a_client_only_once_accepted(factory, artist, client):
    booking = await factory.create_booking(artist, client, status="requested")
    assert await list_names(artist) == []

    await artist.api.post(f"/bookings/{booking.id}/accept")

    assert await list_names(artist) == ["Priya"]


async def test_summary_counts_only_completed_sessions(factory, artist, client):
    await factory.create_booking(artist, client, "2027-01-10T10:00Z", "completed")
    await factory.create_booking(artist, client, "2027-01-20T10:00Z", "no_show")
    await factory.create_booking(artist, client, "2027-02-10T10:00Z")

    [item] = (await artist.api.get("/clients")).json()["items"]

    assert (item["sessionCount"], item["lastSessionAt"], item["nextSessionAt"]) == (
        1,
        "2027-01-10T10:00:00Z",
        "2027-02-10T10:00:00Z",
    )


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("recent", ["Zara", "amy", "Élodie", "Bea"]),
        ("name", ["amy", "Bea", "Élodie", "Zara"]),
        ("session_count", ["Élodie", "Bea", "Zara", "amy"]),
    ],
)
async def test_pages_follow_the_sort_order(artist, add_client, sort, expected_names):
    await add_client("Zara", 1)
    await add_client("amy", 2)
    await add_client("Élodie", 3, 4, 5)
    await add_client("Bea", 6, 7)

    pages = await list_pages(artist, "/clients", sort=sort, limit=1)

    assert [item["firstName"] for page in pages for item in page] == expected_names


async def test_clients_with_the_same_name_are_each_listed_once(artist, add_client):
    expected_ids = {str((await add_client("Priya", day_count)).id) for day_count in (1, 2, 3)}

    first_page = (await artist.api.get("/clients?sort=name&limit=2")).json()
    params = {"sort": "name", "cursor": first_page["nextCursor"]}
    second_page = (await artist.api.get("/clients", params=params)).json()

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(ids) == sorted(expected_ids)


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("zoe", ["Zoë"]),
        ("ZOE\u0308", ["Zoë"]),
        ("soren", ["Søren"]),
        ("ОЛЬ", ["Ольга"]),
        ("bridal", ["Søren"]),
        (" søren   bridal ", ["Søren"]),
        ("%", ["Søren"]),
        ("_", []),
        ("\uff3f", []),
        ("\\", []),
        ("' OR 1=1 --", []),
    ],
)
async def test_search_matches_name_and_label_as_text(artist, add_client, search, expected_names):
    await add_client("Zoë", 1)
    await add_client("Ольга", 2)
    labelled = await add_client("Søren", 3)
    await artist.api.patch(f"/clients/{labelled.id}/profile", json={"label": "100% Bridal"})

    assert await list_names(artist, search=search) == expected_names


def encode_cursor(*sort_key):
    return base64.urlsafe_b64encode(json.dumps(sort_key).encode()).decode()


ANY_ID = "00000000-0000-4000-8000-000000000001"


@pytest.mark.parametrize(
    "params",
    [
        {"search": "a\x00"},
        {"search": "a" * 101},
        {"sort": "age"},
        {"cursor": "garbage"},
        {"sort": "name", "cursor": encode_cursor("a\x00", ANY_ID)},
        {"sort": "session_count", "cursor": encode_cursor(10**30, "2027-01-01T00:00Z", ANY_ID)},
    ],
)
async def test_invalid_query_is_refused(artist, params):
    assert (await artist.api.get("/clients", params=params)).status_code == 422
