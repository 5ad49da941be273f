"""Each text field that one party writes and the other reads. Messages are in tests/messages."""

import pytest

from app.contact_safety.validation import CONTACT_DETAILS_MESSAGE

PROFILE = {
    "displayName": "Amara",
    "bio": "",
    "specialties": ["everyday"],
    "priceCents": 6500,
    "currency": "USD",
    "sessionMinutes": 60,
    "timeZone": "UTC",
}
SIGN_UP = {
    "email": "new-client@example.com",
    "password": "correct horse",
    "acceptedTerms": True,
    "timeZone": "UTC",
}

# The author, the request, the booking's status, and the field.
SHARED_FIELDS = [
    ("artist", "PUT /me", "confirmed", "displayName"),
    ("artist", "PUT /me", "confirmed", "bio"),
    ("artist", "POST /bookings/{id}/decline", "requested", "reason"),
    ("artist", "POST /bookings/{id}/cancel", "confirmed", "reason"),
    ("artist", "PUT /bookings/{id}/note", "confirmed", "recommendedProducts"),
    ("client", "POST /client/signup", "confirmed", "firstName"),
    ("client", "POST /client/bookings", "confirmed", "goalNote"),
    ("client", "POST /client/bookings", "confirmed", "clientProducts"),
    ("client", "POST /client/bookings/{id}/cancel", "confirmed", "reason"),
]


@pytest.fixture(params=SHARED_FIELDS, ids=lambda row: f"{row[1]} {row[3]}")
async def shared_field(request, factory, artist, client):
    """The field's name, and a function that sends an otherwise valid request with its text."""
    author, route, status, field_name = request.param
    method, path = route.split()
    await factory.create_full_availability(artist)
    booking = await factory.create_booking(artist, client, status=status)
    other_fields = {
        "/me": PROFILE,
        "/client/signup": SIGN_UP,
        "/client/bookings": {"artistId": str(artist.id), "startAt": "2027-02-05T10:00Z"},
    }.get(path, {})

    async def send_text(text):
        api = (artist if author == "artist" else client).api
        body = {**other_fields, field_name: text}
        return await api.request(method, path.format(id=booking.id), json=body)

    return field_name, send_text


async def test_field_refuses_contact_details(shared_field):
    field_name, send_text = shared_field

    for text in ("415.555.0117", "mia at gmail dot com", "miaglam.com"):
        response = await send_text(text)

        assert response.status_code == 422
        assert response.json()["message"] == CONTACT_DETAILS_MESSAGE
        assert response.json()["fields"] == {field_name: CONTACT_DETAILS_MESSAGE}


async def test_field_accepts_makeup_talk(shared_field):
    _, send_text = shared_field

    assert (await send_text("Dr.Jart+ NC42, 1.7 fl.oz")).is_success
