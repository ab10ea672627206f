"""Settings, read from the environment. docs/deployment.md describes each variable."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import limits
from flask import current_app
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content" / "packs"


@dataclass(frozen=True)
class Settings:
    database_url: URL
    database_pool_size: int
    redis_url: str | None
    content_directory: Path
    public_url: str | None
    app_store_url: str | None
    play_store_url: str | None
    allowed_origins: list[str]
    trusted_proxy_count: int
    room_creation_limit: limits.RateLimitItem
    failed_join_limit: limits.RateLimitItem


def read_settings(environment: Mapping[str, str]) -> Settings:
    """Parse the settings. An empty variable counts as unset."""
    values = {name: value for name, value in environment.items() if value}
    return Settings(
        database_url=parse_database_url(values.get("DATABASE_URL", "")),
        database_pool_size=parse_integer(values, "DATABASE_POOL_SIZE", default=8, minimum=1),
        redis_url=values.get("REDIS_URL"),
        content_directory=Path(values.get("CONTENT_DIRECTORY", DEFAULT_CONTENT_DIRECTORY)),
        public_url=values.get("PUBLIC_URL", "").rstrip("/") or None,
        app_store_url=values.get("APP_STORE_URL"),
        play_store_url=values.get("PLAY_STORE_URL"),
        allowed_origins=[
            origin.rstrip("/")
            for origin in values.get("ALLOWED_ORIGINS", "").replace(",", " ").split()
        ],
        trusted_proxy_count=parse_integer(values, "TRUSTED_PROXY_COUNT", default=0, minimum=0),
        room_creation_limit=parse_limit(values, "ROOM_CREATION_LIMIT", default="60 per hour"),
        failed_join_limit=parse_limit(values, "FAILED_JOIN_LIMIT", default="100 per 10 minutes"),
    )


def parse_database_url(text: str) -> URL:
    try:
        # Hosting providers issue postgres:// URLs, a scheme that SQLAlchemy refuses.
        return make_url(text).set(drivername="postgresql+psycopg")
    except (ArgumentError, ValueError):
        raise SystemExit("Set DATABASE_URL to a URL like postgresql://localhost/halka.") from None


def parse_integer(values: Mapping[str, str], name: str, default: int, minimum: int) -> int:
    text = values.get(name, str(default))
    if not text.isdecimal() or int(text) < minimum:
        raise SystemExit(f"{name} must be an integer of at least {minimum}, not {text!r}.")
    return int(text)


def parse_limit(values: Mapping[str, str], name: str, default: str) -> limits.RateLimitItem:
    text = values.get(name, default)
    try:
        return limits.parse(text)
    except ValueError:
        raise SystemExit(f"{name} must be a rate such as {default!r}, not {text!r}.") from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
