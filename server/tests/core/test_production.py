import os
import subprocess
import sys

import pytest

from app.core.settings import Settings, load_settings
from app.main import create_app
from dev.database import render_url
from dev.settings import SERVER_DIRECTORY

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "REDIS_URL": "redis://localhost",
    "JWT_SECRET": "s" * 32,
    "MEDIA_DIRECTORY": "media",
    "SMTP_URL": "smtp://localhost",
    "MAIL_FROM": "hello@example.com",
    "TURN_URL": "turn:localhost",
    "TURN_SECRET": "secret",
}


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def run_python(*arguments, **options):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        **options,
    )


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_setting_stops_start_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        create_app()


@pytest.mark.usefixtures("production_environment")
def test_production_requires_relay():
    assert load_settings(Settings).ice_transport_policy == "relay"


def test_production_entry_points_import_no_dev_module():
    result = run_python(
        "-c", "import sys, app.main, app.worker, app.cli; print('dev' in sys.modules)"
    )

    assert result.stdout.strip() == "False"


async def test_production_api_has_no_dev_route(api):
    assert (await api.post("/dev/artists", json={})).status_code == 404


async def test_command_line_creates_director(api, settings):
    credentials = {"email": "director@example.com", "password": "correct horse"}
    run_python(
        *("-m", "app.cli", "create-director", credentials["email"], "--password-stdin"),
        input=f"{credentials['password']}\n",
        env=os.environ | {"DATABASE_URL": render_url(settings.sqlalchemy_url)},
    )

    token = (await api.post("/auth/login", json=credentials)).json()["accessToken"]

    me = await api.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert me.json()["role"] == "director"


@pytest.mark.usefixtures("production_environment")
def test_empty_setting_counts_as_missing(monkeypatch):
    monkeypatch.setenv("MEDIA_DIRECTORY", "")

    with pytest.raises(SystemExit, match="MEDIA_DIRECTORY"):
        create_app()
