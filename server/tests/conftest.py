import asyncio
import logging
from uuid import uuid4

import httpx
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from sqlmodel import SQLModel

from app.core.logging import configure_logging
from app.main import build_api
from app.models import import_all_models
from app.resources import Resources
from dev.database import drop_database, prepare_database
from dev.mail import create_dev_mailer
from dev.settings import DevSettings
from tests.helpers.factory import Factory
from tests.helpers.fake_clock import FakeClock
from tests.helpers.live_server import serve_app

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")
configure_logging(logging.CRITICAL)


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_suffix():
    """Names a database built by the migrations. The unique name also isolates the Redis keys."""
    suffix = f"_test_{uuid4().hex[:8]}"
    url = DevSettings(database_suffix=suffix).sqlalchemy_url
    prepare_database(url)
    yield suffix
    drop_database(url)


@pytest.fixture
def settings(database_suffix, tmp_path):
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    return DevSettings(
        database_suffix=database_suffix, media_directory=media_directory, rate_limit_multiplier=1
    )


@pytest.fixture
def clock():
    return FakeClock()


async def delete_all_rows(resources):
    import_all_models()
    tables = reversed(SQLModel.metadata.sorted_tables)
    async with resources.database.write_engine.begin() as connection:
        await connection.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))


@pytest.fixture
async def resources(settings, clock):
    resources = Resources(settings, create_dev_mailer(settings), clock)
    resources.rate_limiter.namespace += f":{uuid4()}"
    await delete_all_rows(resources)
    yield resources
    await resources.close()


@pytest.fixture(scope="session")
def shared_app():
    return build_api()


@pytest.fixture
def app(shared_app, resources):
    shared_app.state.resources = resources
    return shared_app


@pytest.fixture
async def api(app):
    """An anonymous HTTP client. `factory.create_*` returns users with their own `api`."""
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api") as api:
        yield api


@pytest.fixture
async def socket_url(app, resources):
    """The ws:// address of the app, served on a loopback port."""
    async with serve_app(app) as port:
        await asyncio.wait_for(resources.event_bus.is_subscribed.wait(), timeout=10)
        yield f"ws://127.0.0.1:{port}"


@pytest.fixture
def factory(app, resources):
    return Factory(app, resources)


@pytest.fixture
async def artist(factory):
    """An approved artist in UTC with 60 min sessions, no buffer and no minimum notice."""
    return await factory.create_artist()


@pytest.fixture
async def client(factory):
    return await factory.create_client()


@pytest.fixture
async def director(factory):
    return await factory.create_artist(role="director")
