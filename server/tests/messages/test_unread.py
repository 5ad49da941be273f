from uuid import uuid4

from app.messages.deletion import delete_sent_messages
from app.models.notification import Notification


async def send_messages(sender, *bodies):
    return [(await sender.send_message(body)).json()["id"] for body in bodies]


async def test_only_recipient_has_unread_messages(parties):
    await send_messages(parties[0], "a", "b")

    assert [await party.get_unread_count() for party in parties] == [0, 2]


async def test_messages_after_the_receipt_stay_unread(parties):
    sender, recipient = parties
    first_id, *_ = await send_messages(sender, "a", "555 123 4567", "b")

    await recipient.mark_read(first_id)

    assert await recipient.get_unread_count() == 1


async def test_delayed_receipt_does_not_raise_the_count(artist_chat, client_chat):
    first_id, last_id = await send_messages(client_chat, "a", "b")

    await artist_chat.mark_read(last_id)
    await artist_chat.mark_read(first_id)

    assert await artist_chat.get_unread_count() == 0


async def test_receipt_for_unknown_message_is_refused(artist_chat):
    assert (await artist_chat.mark_read(str(uuid4()))).status_code == 404


async def test_unread_messages_share_one_notification(parties, factory):
    sender, recipient = parties

    await send_messages(sender, "a", "b", "c")

    [notification] = await factory.list_rows(Notification)
    assert (notification.recipient_id, notification.kind) == (recipient.user.id, "message_received")


async def test_reading_the_chat_reads_its_notification(artist_chat, client_chat, factory, clock):
    [message_id] = await send_messages(client_chat, "a")

    await artist_chat.mark_read(message_id)

    [notification] = await factory.list_rows(Notification)
    assert notification.read_at == clock.now


async def test_new_notification_replaces_the_read_one(artist_chat, client_chat, factory):
    [message_id] = await send_messages(client_chat, "a")
    await artist_chat.mark_read(message_id)

    await send_messages(client_chat, "b")

    [notification] = await factory.list_rows(Notification)
    assert notification.read_at is None


async def test_deleting_sent_messages_keeps_the_other_partys(parties, resources):
    sender, recipient = parties
    await send_messages(sender, "deleted")
    await send_messages(recipient, "kept")

    async with resources.open_transaction() as session:
        await delete_sent_messages(session, sender.user.id)

    assert await recipient.list_bodies() == ["kept"]
    assert await recipient.get_unread_count() == 0
