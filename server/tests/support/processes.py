import os
import socket
import subprocess
import sys
import tempfile
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import requests
from sqlalchemy import create_engine, text

from halka.app import create_app
from halka.config import SERVER_DIRECTORY, read_settings

TIMEOUT_SECONDS = 60


@dataclass
class Server:
    url: str
    process: subprocess.Popen
    log_path: Path


def build_environment(database_url, **variables):
    return {
        **os.environ,
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "REDIS_URL": "",
        "WEB_CONCURRENCY": "1",
        **variables,
    }


def build_app(database_url, **variables):
    return create_app(read_settings(build_environment(database_url, **variables)))


def run_flask_command(database_url, *arguments):
    return subprocess.run(
        [sys.executable, "-m", "flask", "--app", "halka.app", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(database_url),
        stdout=subprocess.PIPE,
        text=True,
        check=True,
    ).stdout


@contextmanager
def create_migrated_database():
    """Create a database beside DATABASE_URL's, or on the local PostgreSQL, and drop it on exit."""
    base_url = read_settings(
        {"DATABASE_URL": os.environ.get("DATABASE_URL") or "postgresql://"}
    ).database_url
    url = base_url.set(database=f"halka_test_{uuid4().hex[:12]}")
    engine = create_engine(base_url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {url.database} TEMPLATE template0 ENCODING UTF8"))
        try:
            run_flask_command(url, "db", "upgrade")
            yield url
        finally:
            connection.execute(text(f"DROP DATABASE {url.database} WITH (FORCE)"))
    engine.dispose()


@contextmanager
def run_server(database_url, **variables):
    """Run the production command on a loopback socket that this process binds."""
    with socket.create_server(("127.0.0.1", 0)) as listener, tempfile.NamedTemporaryFile() as log:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=build_environment(database_url, **variables),
            pass_fds=[listener.fileno()],
            stdout=log,
            stderr=log,
        )
        listener.close()
        try:
            # The request waits in the listen queue until a worker accepts it.
            requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS)
            yield Server(url, process, Path(log.name))
        finally:
            process.terminate()
            process.wait(TIMEOUT_SECONDS)
            print(Path(log.name).read_text())
