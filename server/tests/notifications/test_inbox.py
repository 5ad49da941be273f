from uuid import uuid4

import pytest

from app.models.device_registration import DeviceRegistration
from app.notifications.jobs import remove_inactive_devices, remove_old_notifications
from tests.helpers.notifications import list_items, list_kinds, notify_user
from tests.helpers.sockets import connect_event_socket, receive_json

PENDING_PATH = "/notifications/pending"
DEVICE = {"pushPlayerId": "installation-1", "platform": "ios"}


async def test_new_notification_is_announced_on_socket(socket_url, artist):
    async with connect_event_socket(socket_url, artist) as socket:
        await notify_user(artist)
        event = await receive_json(socket)

    [pending] = await list_items(artist, PENDING_PATH)
    assert event == {"type": "change", "resource": "notification", "id": pending["id"]}


async def test_inbox_is_paged_newest_first(artist, clock):
    for title in "abc":
        await notify_user(artist, title=title)
        clock.advance_time(minutes=1)

    first_page = (await artist.api.get("/notifications?limit=2")).json()
    remaining_items = await list_items(artist, f"/notifications?cursor={first_page['nextCursor']}")

    assert [item["title"] for item in first_page["items"] + remaining_items] == ["c", "b", "a"]


async def test_client_reads_only_her_own_notifications(artist, client):
    await notify_user(artist)
    await notify_user(client, "booking_confirmed")

    assert await list_kinds(client) == await list_kinds(client, PENDING_PATH)
    assert await list_kinds(client) == ["booking_confirmed"]


async def test_acknowledged_notification_is_not_replayed_and_stays_unread(artist):
    await notify_user(artist)
    [pending] = await list_items(artist, PENDING_PATH)

    await artist.api.post("/notifications/acknowledge", json={"ids": [pending["id"]]})

    assert await list_items(artist, PENDING_PATH) == []
    assert [item["readAt"] for item in await list_items(artist)] == [None]


async def test_another_user_cannot_acknowledge_or_read(artist, client):
    await notify_user(artist)
    [pending] = await list_items(artist, PENDING_PATH)

    await client.api.post("/notifications/acknowledge", json={"ids": [pending["id"]]})
    await client.api.post("/notifications/read", json={})

    assert await list_items(artist, PENDING_PATH) == [pending]


async def test_read_filter_selects_kind_and_subject(artist):
    booking_id = uuid4()
    await notify_user(artist, "booking_requested", "match", booking_id)
    await notify_user(artist, "booking_requested", "other subject", uuid4())
    await notify_user(artist, "message_received", "other kind", booking_id)

    selection = {"kind": "booking_requested", "subjectId": str(booking_id)}
    await artist.api.post("/notifications/read", json=selection)

    assert [item["title"] for item in await list_items(artist) if item["readAt"]] == ["match"]


async def test_empty_read_filter_selects_all(artist):
    await notify_user(artist)
    await notify_user(artist, "ticket_answered")

    await artist.api.post("/notifications/read", json={})

    assert [bool(item["readAt"]) for item in await list_items(artist)] == [True, True]


@pytest.mark.parametrize("kind", ["reminder_24_hours", "reminder_15_minutes", "call_started"])
async def test_time_sensitive_kind_is_replayed_until_room_closes(
    factory, artist, client, clock, kind
):
    booking = await factory.create_booking(artist, client)
    await notify_user(client, kind, subject_id=booking.id)
    assert await list_kinds(client, PENDING_PATH) == [kind]

    clock.set_time(booking.room_closes_at)

    assert await list_kinds(client, PENDING_PATH) == []


async def test_notifications_are_removed_after_90_days(artist, clock, resources):
    await notify_user(artist, title="old")
    clock.advance_time(days=2)
    await notify_user(artist, title="recent")
    clock.advance_time(days=89)

    await remove_old_notifications(resources)

    assert [item["title"] for item in await list_items(artist)] == ["recent"]


async def test_device_belongs_to_its_latest_user(factory, artist, client):
    await artist.api.put("/devices", json=DEVICE)
    await client.api.put("/devices", json=DEVICE)

    [device] = await factory.list_rows(DeviceRegistration)
    assert (device.push_player_id, device.user_id) == ("installation-1", client.id)


async def test_device_is_removed_after_60_days_without_start(factory, artist, clock, resources):
    await artist.api.put("/devices", json=DEVICE)
    clock.advance_time(days=61)
    await artist.api.put("/devices", json={**DEVICE, "pushPlayerId": "installation-2"})

    await remove_inactive_devices(resources)

    [device] = await factory.list_rows(DeviceRegistration)
    assert device.push_player_id == "installation-2"
