"""Fixtures for tests/ and fault_tests/: a database of their own, and the production server."""

from contextlib import ExitStack

import pytest
from hypothesis import settings
from sqlalchemy import create_engine

from tests.support.api import Participant
from tests.support.processes import build_app, create_migrated_database, run_server
from tests.support.sockets import RoomSocket

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        yield connection
    engine.dispose()


@pytest.fixture(scope="session")
def server(database_url):
    with run_server(database_url, ROOM_CREATION_LIMIT="1000000 per second") as running_server:
        yield running_server


@pytest.fixture(scope="session")
def app(database_url):
    """The application in this process, for tests that observe more than HTTP shows."""
    return build_app(database_url)


@pytest.fixture
def creator(server):
    return Participant(server.url)


@pytest.fixture
def member(server):
    return Participant(server.url)


@pytest.fixture
def outsider(server):
    return Participant(server.url)


@pytest.fixture
def hatim(creator, member):
    """A hatim room with the creator Ayşe and the member Mehmet."""
    room = creator.create_room()
    member.join(room, "Mehmet")
    return room


@pytest.fixture
def zikir(creator, member):
    """A zikir room with target 100, the creator Ayşe and the member Mehmet."""
    room = creator.create_zikir_room(100)
    member.join(room, "Mehmet")
    return room


@pytest.fixture
def open_socket():
    """Connect a participant's socket, and subscribe it to `room` if one is given."""
    with ExitStack() as stack:

        def connect_socket(participant, room=None):
            socket = RoomSocket(participant.server_url)
            stack.callback(socket.close)
            assert "sid" in socket.authenticate({"token": participant.token})
            if room is not None:
                assert socket.subscribe({"roomId": room["id"]}) == {}
            return socket

        yield connect_socket
