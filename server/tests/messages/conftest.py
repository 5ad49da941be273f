import pytest


class ChatParty:
    """One party's routes of a booking's chat."""

    def __init__(self, user, booking_path):
        self.user = user
        self.booking_path = booking_path
        self.path = f"{booking_path}/messages"

    async def send_message(self, body, idempotency_key=None):
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return await self.user.api.post(self.path, json={"body": body}, headers=headers)

    async def get_page(self, **params):
        return (await self.user.api.get(self.path, params=params)).json()

    async def list_bodies(self):
        """Oldest first."""
        return [item["body"] for item in reversed((await self.get_page(limit=100))["items"])]

    async def mark_read(self, message_id):
        return await self.user.api.post(f"{self.path}/read", json={"lastMessageId": message_id})

    async def get_unread_count(self):
        return (await self.user.api.get(self.booking_path)).json()["unreadCount"]


@pytest.fixture
async def booking(factory, artist, client):
    return await factory.create_booking(artist, client)


@pytest.fixture
def artist_chat(artist, booking):
    return ChatParty(artist, f"/bookings/{booking.id}")


@pytest.fixture
def client_chat(client, booking):
    return ChatParty(client, f"/client/bookings/{booking.id}")


@pytest.fixture(params=["artist_to_client", "client_to_artist"])
def parties(request, artist_chat, client_chat):
    """The sender and the recipient, in each direction."""
    is_from_artist = request.param == "artist_to_client"
    return (artist_chat, client_chat) if is_from_artist else (client_chat, artist_chat)
