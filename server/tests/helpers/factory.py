from datetime import timedelta

import httpx
from sqlmodel import select

from app.auth.principal import create_access_token
from app.models.account import Account
from app.models.artist import ArtistRole, ArtistStatus
from app.models.booking import BookingStatus
from dev import factories
from tests.helpers.fake_clock import parse_instant


class User:
    """An artist or client. Her `api` signs each request with a token valid at the clock's time."""

    def __init__(self, row, email, app, resources):
        self.row = row
        self.id = row.id
        self.email = email
        self.password = factories.TEST_PASSWORD
        self.resources = resources
        self.api = httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url="http://api", auth=self.sign_request
        )

    def create_access_token(self):
        resources = self.resources
        return create_access_token(self.row.auth_subject, resources.settings, resources.clock())

    def sign_request(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_access_token()}"
        return request


class Factory:
    """Inserts and reads rows, each call in its own transaction."""

    def __init__(self, app, resources):
        self.app = app
        self.resources = resources

    async def create_user(self, insert_row, **fields):
        async with self.resources.open_transaction() as session:
            row = await insert_row(session, self.resources.clock(), **fields)
            account = await session.get_one(Account, row.auth_subject)
        return User(row, account.email, self.app, self.resources)

    async def create_artist(self, status="approved", role="artist", **fields):
        return await self.create_user(
            factories.insert_artist, status=ArtistStatus(status), role=ArtistRole(role), **fields
        )

    async def create_client(self, **fields):
        return await self.create_user(factories.insert_client, **fields)

    async def create_booking(self, artist, client, start_at=None, status="confirmed", **fields):
        """`start_at` is a datetime or an ISO string, by default 48 h after the clock's time."""
        now = self.resources.clock()
        async with self.resources.open_transaction() as session:
            return await factories.insert_booking(
                session,
                artist.row,
                client.row,
                parse_instant(start_at) or now + timedelta(hours=48),
                BookingStatus(status),
                **{"created_at": now, **fields},
            )

    async def create_full_availability(self, artist):
        async with self.resources.open_transaction() as session:
            factories.insert_full_availability(session, artist.row)

    async def insert_rows(self, *rows):
        async with self.resources.open_transaction() as session:
            session.add_all(rows)

    async def update_row(self, row, **fields):
        async with self.resources.open_transaction() as session:
            (await session.merge(await self.reload_row(row))).sqlmodel_update(fields)

    async def list_rows(self, model, **filters):
        async with self.resources.database.open_read_session() as session:
            return (await session.exec(select(model).filter_by(**filters))).all()

    async def reload_row(self, row):
        [current_row] = await self.list_rows(type(row), id=row.id)
        return current_row
