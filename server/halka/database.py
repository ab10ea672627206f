"""The engine, and the transactions that services run in."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Literal

from flask import Flask, current_app
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, Engine

from halka.config import SERVER_DIRECTORY, Settings
from halka.semaphore import FairSemaphore
from halka.tables import metadata

db = SQLAlchemy(metadata=metadata)


@dataclass(frozen=True)
class Database:
    engine: Engine
    pool_semaphore: FairSemaphore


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
    with app.app_context():
        app.extensions["database"] = Database(db.engine, FairSemaphore(settings.database_pool_size))


@contextmanager
def begin_transaction(
    isolation_level: Literal["AUTOCOMMIT", "REPEATABLE READ"] | None = None,
) -> Iterator[Connection]:
    """Commit on exit, or roll back on an exception."""
    database: Database = current_app.extensions["database"]
    with database.pool_semaphore, database.engine.connect() as connection:
        if isolation_level is not None:
            connection.execution_options(isolation_level=isolation_level)
        yield connection
        connection.commit()
