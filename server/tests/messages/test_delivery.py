import asyncio

import pytest

from app.messages.router import MESSAGE_LIMIT
from app.models.notification import Notification
from tests.helpers.sockets import connect_event_socket, receive_json

BLOCKED_BODY = "text me 555 123 4567"


async def test_message_reaches_recipient_live(socket_url, parties, booking):
    sender, recipient = parties

    async with connect_event_socket(socket_url, recipient.user) as socket:
        await sender.send_message("Hello")

        event = await receive_json(socket)
    assert event == {"type": "change", "resource": "messages", "id": str(booking.id)}
    assert await recipient.list_bodies() == ["Hello"]


async def test_blocked_message_is_stored_for_its_sender_with_code_point_spans(parties):
    sender, _ = parties

    response = await sender.send_message("💄 555 123 4567")

    assert response.status_code == 201
    assert response.json()["blocked"] is True
    assert response.json()["blockedSpans"] == [{"start": 2, "end": 14}]
    assert (await sender.get_page())["items"] == [response.json()]


async def test_blocked_message_leaves_no_row_count_or_notification(parties, factory):
    sender, recipient = parties
    await sender.send_message(BLOCKED_BODY)
    await sender.send_message(BLOCKED_BODY)

    page = await recipient.get_page(limit=1)

    assert (page["items"], page["nextCursor"]) == ([], None)
    assert await recipient.get_unread_count() == 0
    assert await factory.list_rows(Notification) == []


async def test_blocked_message_sends_recipient_no_event(socket_url, parties, artist, booking):
    sender, recipient = parties

    async with connect_event_socket(socket_url, recipient.user) as socket:
        await sender.send_message(BLOCKED_BODY)
        await artist.api.post(f"/bookings/{booking.id}/cancel", json={"reason": "On set"})

        first_event = await receive_json(socket)
    assert first_event["resource"] == "booking"


@pytest.mark.parametrize("body", ["👰🏽‍♀️ ready 💄", "مرحبا، أراك غدًا", "\u200fשלום NC42\n'; --"])
async def test_body_is_stored_as_typed(parties, body):
    sender, recipient = parties

    await sender.send_message(body)

    assert await recipient.list_bodies() == [body]


async def test_order_is_the_commit_order_when_the_clock_moves_back(parties, clock):
    sender, recipient = parties

    for body in ("first", "second", "third"):
        await sender.send_message(body)
        clock.advance_time(seconds=-1)

    assert await recipient.list_bodies() == ["first", "second", "third"]


async def test_concurrent_messages_are_all_counted(parties):
    sender, recipient = parties

    await asyncio.gather(*(sender.send_message(f"Step {index}") for index in range(8)))

    assert await recipient.get_unread_count() == 8


async def test_pages_hold_each_message_once_while_new_ones_arrive(artist_chat, client_chat):
    for body in "abc":
        await client_chat.send_message(body)

    first_page = await artist_chat.get_page(limit=2)
    await client_chat.send_message("d")
    second_page = await artist_chat.get_page(limit=2, cursor=first_page["nextCursor"])

    assert [item["body"] for item in first_page["items"] + second_page["items"]] == list("cba")


async def test_repeated_idempotency_key_stores_one_message(parties):
    sender, recipient = parties

    responses = await asyncio.gather(*(sender.send_message("Hello", "key-1") for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await recipient.get_unread_count() == 1


async def test_only_sender_receives_idempotency_key(parties):
    await parties[0].send_message("Hello", "key-1")

    keys = [(await party.get_page())["items"][0]["idempotencyKey"] for party in parties]

    assert keys == ["key-1", None]


@pytest.mark.parametrize("body", ["", "  \n", "a" * 2001, "a\x00"], ids=range(4))
async def test_invalid_body_is_refused(artist_chat, body):
    assert (await artist_chat.send_message(body)).status_code == 422


async def test_messages_are_rate_limited(parties, resources):
    sender, _ = parties
    resources.rate_limiter.multiplier = 1.5 / MESSAGE_LIMIT.max_count

    responses = [await sender.send_message("Hello") for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 429]
