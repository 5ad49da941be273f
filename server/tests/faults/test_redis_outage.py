from datetime import timedelta

import pytest

from app.adapters.rate_limiter import RateLimit
from app.core.errors import RateLimitError
from tests.faults import scenarios
from tests.helpers.sockets import connect_event_socket, receive_json


async def test_sign_in_works_during_outage(api, artist, redis_proxy):
    redis_proxy.start_outage()

    credentials = {"email": artist.email, "password": artist.password}
    response = await api.post("/auth/login", json=credentials)

    assert response.status_code == 200


async def test_list_works_during_outage(factory, artist, client, redis_proxy):
    booking = await factory.create_booking(artist, client)
    redis_proxy.start_outage()

    response = await artist.api.get("/bookings")

    assert [item["id"] for item in response.json()["items"]] == [str(booking.id)]


async def test_outage_fails_no_write(factory, artist, client, redis_proxy):
    bookings = await scenarios.create_requests(factory, artist, client, 10)

    status_codes = await scenarios.accept_during_fault(
        artist.api, bookings, redis_proxy.start_outage
    )

    assert set(status_codes.values()) == {200}
    assert await scenarios.list_booking_ids(factory, "confirmed") == set(status_codes)


async def test_socket_is_told_to_refetch_after_missing_events(
    socket_url, factory, artist, client, redis_proxy
):
    booking = await factory.create_booking(artist, client, status="requested")

    async with connect_event_socket(socket_url, client) as socket:
        redis_proxy.start_outage()
        await scenarios.try_accept(artist.api, booking)
        redis_proxy.end_outage()

        assert await receive_json(socket) == {"type": "ready"}


async def test_events_resume_after_restart(socket_url, factory, artist, client, redis_proxy):
    missed_booking, booking = await scenarios.create_requests(factory, artist, client, 2)

    async with connect_event_socket(socket_url, client) as socket:
        await scenarios.try_accept(artist.api, missed_booking)
        redis_proxy.start_outage()
        redis_proxy.end_outage()
        await scenarios.wait_for_event(socket, {"type": "ready"})
        await scenarios.try_accept(artist.api, booking)

        await scenarios.wait_for_event(socket, scenarios.build_change_event(booking))


async def test_rate_limit_is_suspended_only_during_outage(resources, redis_proxy):
    limit = RateLimit("test", 1, timedelta(minutes=5))
    await resources.rate_limiter.count_request(limit, "subject")

    redis_proxy.start_outage()
    await resources.rate_limiter.count_request(limit, "subject")
    redis_proxy.end_outage()

    with pytest.raises(RateLimitError):
        await resources.rate_limiter.count_request(limit, "subject")
