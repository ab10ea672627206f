"""A refusal is quick when the server does not read or do the rest of the work first."""

from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest
from websocket import ABNF

from tests.support.api import Participant, generate_id, get_refusal, map_concurrently
from tests.support.processes import TIMEOUT_SECONDS, run_server

MESSAGE_TOO_BIG = (1009).to_bytes(2, "big")


@pytest.fixture
def default_server(database_url):
    """A server with the default rate limits, which nothing has counted against."""
    with run_server(database_url) as server:
        yield server


@pytest.fixture
def full_room(hatim, database):
    database.exec_driver_sql(
        "INSERT INTO member (room_id, id, nickname, nickname_key, revision) "
        "SELECT %s, gen_random_uuid(), 'Üye ' || n, 'üye ' || n, 1 FROM generate_series(3, 1000) n",
        (hatim["id"],),
    )
    return hatim


def test_200_people_join_from_one_address(default_server):
    creator = Participant(default_server.url)
    room = creator.create_room(type="cevsen")

    def join_in_turn(group_index):
        for index in range(20):
            Participant(default_server.url).join(room, f"Üye {group_index}-{index}")

    map_concurrently(join_in_turn, range(10))

    assert len(creator.fetch(room)["members"]) == 201


def test_101st_join_after_unknown_codes_is_rate_limited(default_server, hatim):
    guesser = Participant(default_server.url)
    statuses = {guesser.send_join("ZZZZZZ", "Elif").status_code for _ in range(100)}

    # A right guess is refused too, or the refusals would reveal which codes exist.
    response = guesser.send_join(hatim["code"], "Elif")

    assert statuses == {404}
    assert get_refusal(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 600


def test_61st_room_from_one_address_is_rate_limited(default_server):
    statuses = [Participant(default_server.url).send_create().status_code for _ in range(61)]

    assert statuses == [200] * 60 + [429]


def test_1001st_member_is_refused(full_room, creator, outsider):
    join = outsider.send_join(full_room["code"], "Elif")
    addition = creator.send_write(full_room, "members", id=generate_id(), nickname="Dede")

    assert get_refusal(join) == get_refusal(addition) == (409, "room_full")


def test_member_who_left_does_not_count_towards_the_limit(full_room, member, outsider):
    member.write(full_room, "leave")

    assert outsider.send_join(full_room["code"], "Elif").status_code == 200


def test_oversized_body_is_refused_before_it_is_sent(server, creator):
    headers = {"Authorization": f"Bearer {creator.token}", "Content-Length": str(10**9)}

    with closing(HTTPConnection(urlsplit(server.url).netloc, timeout=TIMEOUT_SECONDS)) as client:
        client.request("POST", "/rooms", headers=headers)

        assert client.getresponse().status == 413


def test_oversized_socket_message_is_refused_before_it_ends(creator, open_socket):
    connection = open_socket(creator).connection

    connection.send_frame(ABNF.create_frame("4" * 4097, ABNF.OPCODE_TEXT, fin=0))

    frame = connection.recv_frame()
    assert (frame.opcode, frame.data[:2]) == (ABNF.OPCODE_CLOSE, MESSAGE_TOO_BIG)
