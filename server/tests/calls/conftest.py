import pytest

from tests.helpers.room import START_AT, Room


@pytest.fixture
async def booking(factory, artist, client, clock):
    """A confirmed 60 min booking that starts at the clock's time."""
    booking = await factory.create_booking(artist, client, START_AT)
    clock.set_time(START_AT)
    return booking


@pytest.fixture
async def room(socket_url, factory, booking):
    room = Room(socket_url, factory, booking)
    yield room
    await room.close_sockets()
