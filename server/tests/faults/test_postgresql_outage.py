import json

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.faults import scenarios
from tests.helpers.sockets import connect_event_socket, receive_json

UNAVAILABLE_ERROR = {
    "code": "unavailable",
    "message": "Blush Hour is having trouble. Try again in a moment.",
}


@pytest.mark.parametrize("path", ["/bookings", "/me", "/health"])
async def test_read_during_outage_gets_clear_error(artist, postgresql_proxy, path):
    await artist.api.get(path)
    postgresql_proxy.start_outage()

    response = await artist.api.get(path)

    assert (response.status_code, response.json()) == (503, UNAVAILABLE_ERROR)


async def test_refresh_token_survives_refresh_during_outage(api, artist, postgresql_proxy):
    credentials = {"email": artist.email, "password": artist.password}
    tokens = (await api.post("/auth/login", json=credentials)).json()
    body = {"refreshToken": tokens["refreshToken"]}

    postgresql_proxy.start_outage()
    failed_response = await api.post("/auth/refresh", json=body)
    postgresql_proxy.end_outage()

    assert (failed_response.status_code, failed_response.json()) == (503, UNAVAILABLE_ERROR)
    assert (await api.post("/auth/refresh", json=body)).status_code == 200


async def test_first_write_after_restart_succeeds(factory, artist, client, postgresql_proxy):
    booking = await factory.create_booking(artist, client, status="requested")

    postgresql_proxy.start_outage()
    postgresql_proxy.end_outage()

    assert await scenarios.try_accept(artist.api, booking) == 200


async def test_read_after_restart_succeeds_on_first_retry(artist, postgresql_proxy):
    await artist.api.get("/bookings")
    postgresql_proxy.start_outage()
    postgresql_proxy.end_outage()

    # The read pool does not ping, so the first read finds its stale connections.
    first_response = await artist.api.get("/bookings")
    retry_response = await artist.api.get("/bookings")

    assert first_response.status_code in (200, 503)
    assert retry_response.status_code == 200


async def test_outage_loses_no_acknowledged_write(factory, artist, client, postgresql_proxy):
    bookings = await scenarios.create_requests(factory, artist, client, 20)

    status_codes = await scenarios.accept_during_fault(
        artist.api, bookings, postgresql_proxy.start_outage
    )
    postgresql_proxy.end_outage()

    assert set(status_codes.values()) == {200, 503}
    confirmed_ids = await scenarios.list_booking_ids(factory, "confirmed")
    assert scenarios.select_acknowledged_ids(status_codes) <= confirmed_ids


async def test_interrupted_writes_apply_once_when_repeated(
    factory, artist, client, postgresql_proxy
):
    bookings = await scenarios.create_requests(factory, artist, client, 10)
    await scenarios.accept_during_fault(artist.api, bookings, postgresql_proxy.start_outage)
    postgresql_proxy.end_outage()

    status_codes = {await scenarios.try_accept(artist.api, booking) for booking in bookings}

    assert status_codes == {200}
    notified_ids = await scenarios.list_notified_ids(factory, "booking_confirmed")
    assert notified_ids == sorted(booking.id for booking in bookings)


async def test_new_socket_is_told_to_try_again_later(socket_url, artist, postgresql_proxy):
    postgresql_proxy.start_outage()

    async with connect(f"{socket_url}/events", proxy=None) as socket:
        command = {"type": "authenticate", "accessToken": artist.create_access_token()}
        await socket.send(json.dumps(command))
        with pytest.raises(ConnectionClosed):
            await receive_json(socket)

    assert socket.close_code == 1013


async def test_open_socket_receives_events_after_outage(
    socket_url, factory, artist, client, postgresql_proxy
):
    booking = await factory.create_booking(artist, client, status="requested")

    async with connect_event_socket(socket_url, client) as socket:
        postgresql_proxy.start_outage()
        assert await scenarios.try_accept(artist.api, booking) == 503
        postgresql_proxy.end_outage()
        assert await scenarios.try_accept(artist.api, booking) == 200

        await scenarios.wait_for_event(socket, scenarios.build_change_event(booking))
