"""The production server. Run `poetry run gunicorn` in this directory.

gunicorn itself reads WEB_CONCURRENCY (the process count) and PORT. The application is imported only
inside workers: psycopg blocks the whole process if it is imported before gevent's monkey-patching.
"""

import gc
import os
import resource
from typing import Any

wsgi_app = "halka.app:create_app()"
worker_class = "gevent"
worker_connections = 10_000
keepalive = 75
# Requests take milliseconds and clients retry; idle keep-alive connections would use all of it.
graceful_timeout = 2
control_socket_disable = True


def on_starting(server: Any) -> None:
    if server.cfg.workers > 1 and not os.environ.get("REDIS_URL"):
        raise SystemExit(
            f"{server.cfg.workers} processes cannot share events without Redis: "
            "set REDIS_URL, or WEB_CONCURRENCY=1."
        )
    # Each connection is a file descriptor, and the usual soft limit is 1,024.
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    required_limit = min(server.cfg.worker_connections + 200, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_limit), hard_limit))


def post_worker_init(worker: Any) -> None:
    import gevent

    from halka.realtime.sockets import close_sockets

    def close_sockets_on_shutdown() -> None:
        """Open sockets would otherwise hold the process until graceful_timeout."""
        while worker.alive:
            gevent.sleep(0.1)
        close_sockets()

    gevent.spawn(close_sockets_on_shutdown)
    # A full collection pauses every socket, so make it rare and exempt the imported modules.
    gc.collect()
    gc.freeze()
    gc.set_threshold(10_000, 20, 20)
