import asyncio

import pytest

from tests.helpers.sockets import connect_event_socket, receive_json


@pytest.fixture
async def booking(factory, artist, client):
    return await factory.create_booking(artist, client, "2027-01-20T10:00Z", "completed")


async def save_note(artist, booking, **body):
    return await artist.api.put(f"/bookings/{booking.id}/note", json=body)


async def get_note(artist, booking):
    return (await artist.api.get(f"/bookings/{booking.id}/note")).json()


async def test_omitted_field_is_unchanged(artist, booking):
    await save_note(artist, booking, privateNotes="Chin level 💄 مرحبا")

    note = (await save_note(artist, booking, recommendedProducts="Skin tint")).json()

    assert note["privateNotes"] == "Chin level 💄 مرحبا"
    assert note["recommendedProducts"] == "Skin tint"


async def test_empty_text_clears_the_field(artist, booking):
    await save_note(artist, booking, privateNotes="Chin level")

    assert (await save_note(artist, booking, privateNotes="")).json()["privateNotes"] == ""


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 200), (2001, 422)])
async def test_notes_hold_2000_characters(artist, booking, length, expected_status):
    response = await save_note(artist, booking, privateNotes="💄" * length)

    assert response.status_code == expected_status


async def test_link_is_refused_in_products_and_allowed_in_notes(artist, booking):
    await save_note(artist, booking, privateNotes="https://example.com/tint")

    response = await save_note(artist, booking, recommendedProducts="https://example.com/tint")

    assert response.json()["fields"] == {
        "recommendedProducts": "Personal contact details can't be shared."
    }
    assert (await get_note(artist, booking))["privateNotes"] == "https://example.com/tint"


@pytest.mark.parametrize("field", ["privateNotes", "recommendedProducts"])
async def test_stale_save_does_not_overwrite_a_newer_one(artist, booking, field):
    await save_note(artist, booking, **{field: "Newer", f"{field}Version": 0})

    response = await save_note(artist, booking, **{field: "Stale", f"{field}Version": 0})

    assert (response.status_code, response.json()["code"]) == (409, "note_changed")
    assert (await get_note(artist, booking))[field] == "Newer"


async def test_repeated_save_succeeds_without_a_new_version(artist, booking):
    await save_note(artist, booking, privateNotes="Chin level", privateNotesVersion=0)

    response = await save_note(artist, booking, privateNotes="Chin level", privateNotesVersion=0)

    assert response.json()["privateNotesVersion"] == 1


async def test_concurrent_first_saves_of_both_fields_are_kept(artist, booking):
    await asyncio.gather(
        save_note(artist, booking, privateNotes="Chin level", privateNotesVersion=0),
        save_note(artist, booking, recommendedProducts="Skin tint", recommendedProductsVersion=0),
    )

    note = await get_note(artist, booking)
    assert (note["privateNotes"], note["recommendedProducts"]) == ("Chin level", "Skin tint")


async def test_one_of_several_concurrent_saves_wins(artist, booking):
    responses = await asyncio.gather(
        *(save_note(artist, booking, privateNotes=text, privateNotesVersion=0) for text in "abcde")
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_request_takes_no_notes(factory, artist, client):
    booking = await factory.create_booking(artist, client, status="requested")

    assert (await save_note(artist, booking, privateNotes="Hi")).json()["code"] == "not_accepted"


async def test_previous_texts_are_the_latest_earlier_ones(factory, artist, client, booking):
    for day, body in [
        (5, {"privateNotes": "Oldest", "recommendedProducts": "Skin tint"}),
        (10, {"privateNotes": "Latest"}),
        (25, {"privateNotes": "Later", "recommendedProducts": "Later"}),
    ]:
        other = await factory.create_booking(
            artist, client, f"2027-01-{day:02}T10:00Z", "completed"
        )
        await save_note(artist, other, **body)

    note = await get_note(artist, booking)

    assert (note["previousNotes"], note["previousProducts"]) == ("Latest", "Skin tint")


@pytest.mark.parametrize(
    ("status", "expected_products"), [("in_progress", ""), ("completed", "Skin tint")]
)
async def test_client_sees_products_once_the_call_has_ended(
    factory, artist, client, status, expected_products
):
    booking = await factory.create_booking(artist, client, "2027-02-01T07:30Z", status)

    await save_note(artist, booking, recommendedProducts="Skin tint")

    response = await client.api.get(f"/client/bookings/{booking.id}")
    assert response.json()["recommendedProducts"] == expected_products


async def test_client_gets_an_event_for_products_and_none_for_notes(
    factory, socket_url, artist, client, booking
):
    other_booking = await factory.create_booking(artist, client)
    async with connect_event_socket(socket_url, client) as socket:
        await save_note(artist, other_booking, privateNotes="Chin level")
        await save_note(artist, booking, recommendedProducts="Skin tint")

        event = await receive_json(socket)

    assert event == {"type": "change", "resource": "booking", "id": str(booking.id)}
