import pytest
from websockets.exceptions import ConnectionClosed

from dev.processes import run_api
from tests.faults import scenarios
from tests.helpers.sockets import connect_event_socket, receive_json


@pytest.fixture
async def api_process(settings, resources):
    async with run_api(settings) as process:
        yield process


async def test_crash_loses_no_acknowledged_write(api_process, factory, artist, client):
    bookings = await scenarios.create_requests(factory, artist, client, 30)

    async with scenarios.open_process_client(api_process, artist) as api:
        status_codes = await scenarios.accept_during_fault(api, bookings, api_process.process.kill)

    assert set(status_codes.values()) == {200, None}
    confirmed_ids = await scenarios.list_booking_ids(factory, "confirmed")
    assert scenarios.select_acknowledged_ids(status_codes) <= confirmed_ids


async def test_restarted_process_applies_interrupted_writes_once(
    api_process, settings, factory, artist, client
):
    bookings = await scenarios.create_requests(factory, artist, client, 20)
    async with scenarios.open_process_client(api_process, artist) as api:
        await scenarios.accept_during_fault(api, bookings, api_process.process.kill)

    async with (
        run_api(settings) as restarted_process,
        scenarios.open_process_client(restarted_process, artist) as api,
    ):
        status_codes = {await scenarios.try_accept(api, booking) for booking in bookings}

    assert status_codes == {200}
    notified_ids = await scenarios.list_notified_ids(factory, "booking_confirmed")
    assert notified_ids == sorted(booking.id for booking in bookings)


async def test_shutdown_tells_sockets_to_reconnect(api_process, artist):
    async with connect_event_socket(api_process.socket_url, artist) as socket:
        api_process.process.terminate()
        with pytest.raises(ConnectionClosed):
            await receive_json(socket)

    assert socket.close_code == 1012


async def test_process_started_during_outage_recovers(
    settings, artist, postgresql_proxy, redis_proxy
):
    postgresql_proxy.start_outage()
    redis_proxy.start_outage()

    async with run_api(settings) as process, scenarios.open_process_client(process, artist) as api:
        assert (await api.get("/bookings")).status_code == 503
        postgresql_proxy.end_outage()
        async with connect_event_socket(process.socket_url, artist) as socket:
            redis_proxy.end_outage()

            assert await receive_json(socket) == {"type": "ready"}
