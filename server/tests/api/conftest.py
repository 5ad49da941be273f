"""The fixtures are module-scoped: restoring a snapshot is much faster than building a scenario."""

import httpx
import pytest

from app.main import build_api
from app.resources import Resources
from dev.mail import create_dev_mailer
from dev.settings import DevSettings
from tests.api.driver import ApiDriver
from tests.api.route_table import build_route_table
from tests.api.scenario import build_scenario
from tests.api.snapshot import read_snapshot, restore_snapshot
from tests.helpers.factory import Factory
from tests.helpers.fake_clock import FakeClock


@pytest.fixture(scope="module")
async def module_factory(database_suffix, tmp_path_factory):
    settings = DevSettings(
        database_suffix=database_suffix,
        media_directory=tmp_path_factory.mktemp("media"),
        rate_limit_multiplier=1_000_000,
    )
    app = build_api()
    resources = app.state.resources = Resources(settings, create_dev_mailer(settings), FakeClock())
    await restore_snapshot(resources, set())
    yield Factory(app, resources)
    await resources.close()


@pytest.fixture(scope="module")
async def scenario(module_factory):
    return await build_scenario(module_factory)


@pytest.fixture(scope="module")
def route_table(scenario):
    return build_route_table(scenario)


@pytest.fixture(scope="module")
async def driver(module_factory, scenario):
    resources = module_factory.resources
    transport = httpx.ASGITransport(module_factory.app)
    async with httpx.AsyncClient(transport=transport, base_url="http://api") as api:
        yield ApiDriver(api, resources, await read_snapshot(resources))
