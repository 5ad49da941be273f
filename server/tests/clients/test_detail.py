import pytest

from app.clients.erasure import erase_artist_records, erase_client_records
from app.models.client_profile import ClientProfile
from app.models.session_note import SessionNote


@pytest.fixture
async def booking(factory, artist, client):
    return await factory.create_booking(artist, client, "2027-01-10T10:00Z", "completed")


@pytest.fixture
def path(client):
    return f"/clients/{client.id}"


async def test_totals_sum_completed_sessions_by_currency(factory, artist, client, booking, path):
    await factory.create_booking(artist, client, "2027-01-11T10:00Z", "completed")
    await factory.create_booking(artist, client, "2027-01-12T10:00Z", "completed", currency="EUR")
    await factory.create_booking(artist, client, "2027-01-13T10:00Z", "incomplete")

    assert (await artist.api.get(path)).json()["totals"] == [
        {"currency": "EUR", "totalCents": 6500},
        {"currency": "USD", "totalCents": 13000},
    ]


async def test_next_session_is_the_earliest_confirmed_one(factory, artist, client, path):
    await factory.create_booking(artist, client, "2027-02-02T10:00Z", "cancelled_client")
    await factory.create_booking(artist, client, "2027-02-03T10:00Z", "requested")
    await factory.create_booking(artist, client, "2027-02-09T10:00Z")
    expected = await factory.create_booking(artist, client, "2027-02-04T10:00Z")

    assert (await artist.api.get(path)).json()["nextSession"]["id"] == str(expected.id)


async def test_running_session_is_next_and_not_history(factory, artist, client, booking, path):
    running = await factory.create_booking(artist, client, "2027-02-01T07:30Z", "in_progress")

    detail = (await artist.api.get(path)).json()
    history = (await artist.api.get(f"{path}/history")).json()

    assert detail["nextSession"]["id"] == detail["nearestBookingId"] == str(running.id)
    assert [entry["id"] for entry in history["items"]] == [str(booking.id)]


async def test_history_pages_newest_first_with_notes(factory, artist, client, booking, path):
    await factory.create_booking(artist, client, "2027-01-20T10:00Z", "no_show")
    await factory.create_booking(artist, client, "2027-01-25T10:00Z", "declined")
    note = {"privateNotes": "Chin level", "recommendedProducts": "Skin tint"}
    await artist.api.put(f"/bookings/{booking.id}/note", json=note)

    first_page = (await artist.api.get(f"{path}/history?limit=1")).json()
    params = {"cursor": first_page["nextCursor"]}
    [entry] = (await artist.api.get(f"{path}/history", params=params)).json()["items"]

    assert [entry["status"] for entry in first_page["items"]] == ["no_show"]
    assert note.items() <= entry.items()


@pytest.mark.parametrize("suffix", ["", "/history", "/profile"])
async def test_client_with_only_a_request_has_no_record(factory, artist, client, path, suffix):
    await factory.create_booking(artist, client, status="requested")

    assert (await artist.api.get(path + suffix)).status_code == 404


async def test_profile_update_keeps_omitted_fields(artist, booking, path):
    fields = {"label": "Bride", "skinTone": "tan", "undertone": "warm", "sensitivities": "Latex"}
    await artist.api.patch(f"{path}/profile", json=fields)

    await artist.api.patch(f"{path}/profile", json={"undertone": None, "skinType": "dry"})

    assert (await artist.api.get(f"{path}/profile")).json() == fields | {
        "undertone": None,
        "skinType": "dry",
        "shadeMatches": "",
        "generalNotes": "",
    }


@pytest.mark.parametrize(
    "body", [{"label": "a" * 41}, {"label": None}, {"skinTone": "blue"}, {"generalNotes": "\x00"}]
)
async def test_invalid_profile_is_refused_at_its_field(artist, booking, path, body):
    response = await artist.api.patch(f"{path}/profile", json=body)

    assert response.json()["fields"].keys() == body.keys()


@pytest.mark.parametrize("deleted_party", ["artist", "client"])
async def test_erasure_keeps_only_the_products(
    factory, resources, artist, client, booking, path, deleted_party
):
    await artist.api.patch(f"{path}/profile", json={"label": "Bride", "sensitivities": "Latex"})
    note = {"privateNotes": "Chin level", "recommendedProducts": "Skin tint"}
    await artist.api.put(f"/bookings/{booking.id}/note", json=note)

    async with resources.open_transaction() as session:
        if deleted_party == "artist":
            await erase_artist_records(session, artist.id)
        else:
            await erase_client_records(session, client.id)

    [row] = await factory.list_rows(SessionNote)
    assert (row.private_notes, row.recommended_products) == ("", "Skin tint")
    assert await factory.list_rows(ClientProfile) == []
    assert (await artist.api.get("/clients?search=bride")).json()["items"] == []


async def test_erased_client_is_not_found_by_her_former_name(
    factory, resources, artist, client, booking
):
    await factory.update_row(client.row, first_name="Former client")

    async with resources.open_transaction() as session:
        await erase_client_records(session, client.id)

    assert (await artist.api.get("/clients?search=priya")).json()["items"] == []
