"""Configuration, read from environment variables of the same names. docs/deployment.md describes each one."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, FilePath, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "replace", "secret")
DATABASE_DRIVERS = ("mysql+pymysql", "mariadb+pymysql")
DATABASE_URL_MESSAGE = "must have the form mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE"

Origin = Annotated[str, Field(pattern=r"^(\*|https?://[^/]+)$")]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1, le=32)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except (ArgumentError, ValueError) as error:
            raise ValueError(DATABASE_URL_MESSAGE) from error
        if url.drivername not in DATABASE_DRIVERS or not url.database:
            raise ValueError(DATABASE_URL_MESSAGE)
        return database_url


class Settings(DatabaseSettings):
    secret_key: SecretStr
    session_lifetime_days: int = Field(default=90, ge=1)
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    ip_rate_limit: int = Field(default=300, ge=1)

    panel_url: str = Field(pattern=r"^https?://")
    panel_directory: Path = SERVER_DIRECTORY.parent / "panel" / "dist"
    media_directory: Path = SERVER_DIRECTORY / "media"
    cors_origins: Annotated[list[Origin], NoDecode] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_ca_file: FilePath | None = None
    mail_from: str

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        is_placeholder = any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        is_repetitive = len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        if len(value) < MIN_SECRET_KEY_LENGTH or is_placeholder or is_repetitive:
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters, not a placeholder; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins

    @field_validator("panel_url")
    @classmethod
    def strip_trailing_slash(cls, panel_url: str) -> str:
        return panel_url.rstrip("/")
