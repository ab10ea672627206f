"""The engine, and the transactions that services run in."""

from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask, current_app
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from gevent.event import Event
from sqlalchemy import Connection

from halka.config import SERVER_DIRECTORY, Settings
from halka.errors import ApiError, ErrorCode
from halka.tables import metadata

# Below the app's 10 s request timeout, so that no work is done for a client that gave up.
QUEUE_TIMEOUT_SECONDS = 5

db = SQLAlchemy(metadata=metadata)


class FairSemaphore:
    """Admits in arrival order. The pool lets a newcomer overtake waiters, which inflates p99."""

    def __init__(self, capacity: int) -> None:
        self.available_count = capacity
        self.waiters: deque[Event] = deque()

    def __enter__(self) -> None:
        if self.available_count > 0:
            self.available_count -= 1
            return
        waiter = Event()
        self.waiters.append(waiter)
        waiter.wait(QUEUE_TIMEOUT_SECONDS)
        if not waiter.is_set():
            self.waiters.remove(waiter)
            raise ApiError(ErrorCode.UNAVAILABLE)

    def __exit__(self, *exception_info: object) -> None:
        if self.waiters:
            self.waiters.popleft().set()
        else:
            self.available_count += 1


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": 5,
            "tcp_user_timeout": 10_000,
            # A machine that dies in mid-transaction must not keep a room locked.
            "options": "-c idle_in_transaction_session_timeout=10s -c lock_timeout=5s",
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    app.extensions["pool_semaphore"] = FairSemaphore(settings.database_pool_size)


@contextmanager
def begin_transaction() -> Iterator[Connection]:
    """Commit on exit, or roll back on an exception."""
    with current_app.extensions["pool_semaphore"], db.engine.begin() as connection:
        yield connection


@contextmanager
def begin_consistent_read() -> Iterator[Connection]:
    """Begin a transaction whose statements all see the database at one instant."""
    with current_app.extensions["pool_semaphore"], db.engine.connect() as connection:
        connection.execution_options(isolation_level="REPEATABLE READ")
        with connection.begin():
            yield connection
