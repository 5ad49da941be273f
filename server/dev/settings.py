"""Development defaults. The production entry points never import this package."""

from pathlib import Path
from typing import Literal

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy import URL

from app.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
PROJECT_DIRECTORY = SERVER_DIRECTORY.parent
DATA_DIRECTORY = PROJECT_DIRECTORY / ".dev-data"
ARTWORK_DIRECTORY = PROJECT_DIRECTORY / "src" / "assets" / "looks"


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=PROJECT_DIRECTORY / ".env", extra="ignore")

    database_url: SecretStr = SecretStr(
        "postgresql://postgres:postgres@localhost:5432/blush_hour_dev"
    )
    redis_url: SecretStr = SecretStr("redis://localhost:6379/0")
    jwt_secret: SecretStr = SecretStr("development-only-secret-for-signing-tokens")
    media_directory: Path = DATA_DIRECTORY / "media"
    smtp_url: SecretStr = SecretStr("smtp://localhost:1025")
    mail_from: str = "Blush Hour <hello@example.com>"
    # Empty means that no relay is offered, and calls connect directly.
    turn_url: str = ""
    turn_secret: SecretStr = SecretStr("development-only-turn-secret")
    rate_limit_multiplier: float = 100
    # Appended to the database name, so that tests and benchmarks have databases of their own.
    database_suffix: str = ""

    @property
    def sqlalchemy_url(self) -> URL:
        url = super().sqlalchemy_url
        return url.set(database=f"{url.database}{self.database_suffix}")

    @property
    def ice_transport_policy(self) -> Literal["relay", "all"]:
        return "relay" if self.turn_url else "all"
