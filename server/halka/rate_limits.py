"""Per-address limits on room creation and on guessing room codes."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from halka.config import Settings, get_settings

limiter = Limiter(get_remote_address)

limit_room_creation = limiter.shared_limit(
    lambda: get_settings().room_creation_limit, scope="room-creation"
)

# Successful joins are not counted, since a whole congregation may share one address.
limit_failed_joins = limiter.limit(
    lambda: get_settings().failed_join_limit,
    deduct_when=lambda response: response.status_code == 404,
)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS={"socket_connect_timeout": 1, "socket_timeout": 1},
        # While Redis is down, each process counts on its own and requests still succeed.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_SWALLOW_ERRORS=True,
        RATELIMIT_HEADERS_ENABLED=True,
    )
    limiter.init_app(app)
