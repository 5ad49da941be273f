import asyncio

import pytest

from app.models.director_action import DirectorAction
from app.models.notification import Notification
from app.models.support_ticket import SupportReply
from tests.helpers.tickets import create_ticket_id


class TicketUser:
    """The artist's or the director's routes of one ticket."""

    def __init__(self, user, path):
        self.api = user.api
        self.path = path

    async def send_reply(self, body="Hello", headers=None):
        return await self.api.post(f"{self.path}/replies", json={"body": body}, headers=headers)

    async def close_ticket(self):
        return await self.api.post(f"{self.path}/close")

    async def get_status(self):
        return (await self.api.get(self.path)).json()["status"]

    async def get_reply_page(self, **params):
        return (await self.api.get(f"{self.path}/replies", params=params)).json()


@pytest.fixture
async def ticket_id(artist):
    return await create_ticket_id(artist)


@pytest.fixture
def owner(artist, ticket_id):
    return TicketUser(artist, f"/tickets/{ticket_id}")


@pytest.fixture
def support(director, ticket_id):
    return TicketUser(director, f"/director/tickets/{ticket_id}")


@pytest.fixture(params=["artist", "director"])
def either_user(request, owner, support):
    return owner if request.param == "artist" else support


async def test_director_reply_answers_and_artist_reply_reopens(owner, support):
    await support.send_reply()
    assert await owner.get_status() == "answered"

    await owner.send_reply()
    assert await support.get_status() == "open"


async def test_either_user_closes_ticket(either_user):
    assert (await either_user.close_ticket()).json()["status"] == "closed"


async def test_closed_ticket_refuses_replies(owner, either_user):
    await owner.close_ticket()

    response = await either_user.send_reply()

    assert (response.status_code, response.json()["code"]) == (409, "ticket_closed")


async def test_replies_are_paged_newest_first(owner, support):
    await support.send_reply("a")
    await owner.send_reply("b")
    await support.send_reply("c")

    first_page = await owner.get_reply_page(limit=2)
    second_page = await owner.get_reply_page(limit=2, cursor=first_page["nextCursor"])

    replies = first_page["items"] + second_page["items"]
    assert [(reply["body"], reply["isFromDirector"]) for reply in replies] == [
        ("c", True),
        ("b", False),
        ("a", True),
    ]


async def test_repeated_idempotency_key_stores_one_reply(either_user, factory):
    headers = {"Idempotency-Key": "key-1"}

    responses = await asyncio.gather(*(either_user.send_reply(headers=headers) for _ in range(3)))

    assert [response.status_code for response in responses] == [201] * 3
    assert len(await factory.list_rows(SupportReply)) == 1


async def test_only_director_reply_notifies_artist(owner, support, factory, artist, ticket_id):
    await owner.send_reply()
    await support.send_reply("Please update the app.")

    [notification] = await factory.list_rows(Notification, recipient_id=artist.id)
    assert (notification.kind, str(notification.subject_id)) == ("ticket_answered", ticket_id)
    assert notification.body == "Please update the app."


async def test_each_director_action_is_recorded_once(owner, support, factory, director):
    await owner.send_reply()
    await support.send_reply()
    await support.close_ticket()
    await support.close_ticket()

    actions = await factory.list_rows(DirectorAction, director_id=director.id)

    assert sorted(action.kind for action in actions) == ["ticket_answered", "ticket_closed"]
