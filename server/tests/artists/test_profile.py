import pytest

from tests.helpers.images import list_stored_files, upload_image

PROFILE = {
    "displayName": "Imani Cole",
    "bio": "Bridal and editorial, since 2019.",
    "specialties": ["bridal", "mature_skin"],
    "priceCents": 4550,
    "currency": "EUR",
    "sessionMinutes": 30,
    "timeZone": "Asia/Calcutta",
}
CONTACT_MESSAGE = "Personal contact details can't be shared."
PRICE_MESSAGE = "Choose a price from 5 to 500."


async def test_saves_the_profile(artist):
    response = await artist.api.put("/me", json=PROFILE)

    assert response.json().items() >= PROFILE.items()
    assert (await artist.api.get("/me")).json() == response.json()


@pytest.mark.parametrize("price_cents", [500, 50_000])
async def test_accepts_the_price_limits(artist, price_cents):
    response = await artist.api.put("/me", json=PROFILE | {"priceCents": price_cents})

    assert response.json()["priceCents"] == price_cents


@pytest.mark.parametrize(
    ("key", "value", "expected_message"),
    [
        ("priceCents", 499, PRICE_MESSAGE),
        ("priceCents", 50_001, PRICE_MESSAGE),
        ("displayName", " I ", "Use at least 2 characters."),
        ("displayName", "I" * 41, "Use at most 40 characters."),
        ("displayName", "Imani 555 123 4567", CONTACT_MESSAGE),
        ("bio", "I" * 501, "Use at most 500 characters."),
        ("bio", "Write to imani@example.com", CONTACT_MESSAGE),
        ("bio", "See www.example.com", CONTACT_MESSAGE),
        ("sessionMinutes", 40, "Choose one of the options."),
        ("currency", "JPY", "Choose one of the options."),
        ("timeZone", "Mars/Olympus", "We don't recognize that time zone."),
    ],
)
async def test_refuses_an_invalid_field(artist, key, value, expected_message):
    response = await artist.api.put("/me", json=PROFILE | {key: value})

    assert (response.status_code, response.json()["fields"]) == (422, {key: expected_message})


@pytest.mark.parametrize("path", ["/me", "/me/preferences"])
async def test_no_request_sets_role_status_or_listed(factory, path):
    artist = await factory.create_artist(status="draft")
    body = PROFILE | {"role": "director", "status": "approved", "listed": True}

    me = (await artist.api.put(path, json=body)).json()

    assert (me["role"], me["status"], me["listed"]) == ("artist", "draft", False)


async def test_pausing_bookings_changes_nothing_else(artist):
    previous = (await artist.api.get("/me")).json()

    response = await artist.api.put("/me/preferences", json={"isAcceptingBookings": False})

    assert response.json() == previous | {"isAcceptingBookings": False}


async def test_a_new_avatar_replaces_the_previous_files(artist, api, settings):
    first_url = (await upload_image(artist, path="/me/avatar")).json()["avatarUrl"]

    second_url = (await upload_image(artist, path="/me/avatar")).json()["avatarUrl"]

    assert [(await api.get(url)).status_code for url in (first_url, second_url)] == [404, 200]
    assert len(list_stored_files(settings)) == 2


async def test_removing_the_avatar_deletes_its_files(artist, settings):
    await upload_image(artist, path="/me/avatar")

    response = await artist.api.delete("/me/avatar")

    assert response.json()["avatarUrl"] is None
    assert list_stored_files(settings) == []
