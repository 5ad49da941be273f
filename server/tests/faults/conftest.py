"""Routes PostgreSQL and Redis through proxies, so that an outage never touches the real servers."""

import pytest
from pydantic import SecretStr
from sqlalchemy import make_url

from app.core.clock import get_current_time
from dev.settings import DevSettings
from tests.faults.tcp_proxy import serve_proxy


def parse_url(url):
    return make_url(url.get_secret_value())


def build_proxy_url(url, proxy):
    proxy_url = parse_url(url).set(host="127.0.0.1", port=proxy.port)
    return SecretStr(proxy_url.render_as_string(hide_password=False))


@pytest.fixture
async def postgresql_proxy():
    url = parse_url(DevSettings().database_url)
    async with serve_proxy(url.host, url.port or 5432) as proxy:
        yield proxy


@pytest.fixture
async def redis_proxy():
    url = parse_url(DevSettings().redis_url)
    async with serve_proxy(url.host, url.port or 6379) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, postgresql_proxy, redis_proxy):
    return settings.model_copy(
        update={
            "database_url": build_proxy_url(settings.database_url, postgresql_proxy),
            "redis_url": build_proxy_url(settings.redis_url, redis_proxy),
        }
    )


@pytest.fixture
def clock():
    """The subprocesses read the system clock, so the tests do too."""
    return get_current_time
