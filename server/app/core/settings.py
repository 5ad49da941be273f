"""Typed settings, read from the environment."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: SecretStr

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    redis_url: SecretStr
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    smtp_url: SecretStr
    mail_from: str = Field(min_length=1)
    turn_url: str = Field(min_length=1)
    turn_secret: SecretStr = Field(min_length=1)
    rate_limit_multiplier: float = Field(default=1, gt=0)
    metrics_token: SecretStr | None = Field(default=None, min_length=32)

    @property
    def ice_transport_policy(self) -> Literal["relay", "all"]:
        """Not configurable: a direct connection reveals each party's IP address to the other."""
        return "relay"

    @property
    def redis_namespace(self) -> str:
        """Prefix of keys and channels. Pub/sub channels span Redis database numbers."""
        return f"blush-hour:{self.sqlalchemy_url.database}"


SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return settings_type()  # type: ignore[call-arg]
    except ValidationError as error:
        details = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(details)}") from None
