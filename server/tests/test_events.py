from contextlib import closing

import pytest
from websocket import WebSocketBadStatusException

from tests.support.api import generate_id, list_values
from tests.support.sockets import RoomSocket
from tests.support.writes import CREATOR_WRITES, prepare_write


@pytest.mark.parametrize(
    ("name", "expected_event"),
    [
        ("add", "member:joined"),
        *[(name, "task:changed") for name in ("claim", "distribute", "release", "complete")],
        *[(name, "room:updated") for name in ("edit", "close", "remove", "leave")],
        ("delta", "zikir:changed"),
    ],
)
def test_write_emits_one_event_with_its_changes(name, expected_event, creator, member, open_socket):
    room, path, body = prepare_write(name, creator, member)
    socket = open_socket(creator, room)

    result = (creator if name in CREATOR_WRITES else member).write(room, path, **body)

    changes = {key: result[key] for key in ("room", "members", "tasks", "shares")}
    assert socket.receive_event() == [expected_event, changes]
    assert socket.drain_event_names() == []


def test_join_emits_the_member_and_the_rebalanced_shares(zikir, creator, outsider, open_socket):
    socket = open_socket(creator, zikir)

    outsider.join(zikir, "Elif")

    name, changes = socket.receive_event()
    assert (name, list_values(changes["members"], "nickname")) == ("member:joined", ["Elif"])
    assert sorted(list_values(changes["shares"], "share")) == [33, 33, 34]


def test_refused_and_duplicate_writes_emit_nothing(hatim, creator, member, open_socket):
    member.write(hatim, "tasks/claim", sequence=1)
    socket = open_socket(creator, hatim)

    member.write(hatim, "tasks/claim", sequence=1)
    member.send_write(hatim, "close", sequence=2)

    assert socket.drain_event_names() == []


def test_completion_also_emits_room_updated(zikir, creator, member, open_socket):
    socket = open_socket(creator, zikir)

    member.write(zikir, "zikir-deltas", delta=100)

    name, changes = socket.receive_event()
    assert (name, changes["room"]["status"]) == ("room:updated", "completed")


def test_restart_emits_the_next_room_id(hatim, creator, member, open_socket):
    creator.write(hatim, "close")
    socket = open_socket(member, hatim)
    next_room_id = generate_id()

    creator.send_restart(hatim, id=next_room_id)

    name, changes = socket.receive_event()
    assert (name, changes["room"]["nextRoomId"]) == ("room:updated", next_room_id)


def test_delete_emits_room_deleted(hatim, creator, member, open_socket):
    socket = open_socket(member, hatim)

    creator.send_delete(hatim)

    assert socket.receive_event() == ["room:deleted", {"roomId": hatim["id"]}]


def test_removed_member_receives_the_removal_and_nothing_after(hatim, creator, member, open_socket):
    sockets = [open_socket(member, hatim), open_socket(member, hatim)]

    creator.remove_member(hatim, member)
    creator.write(hatim, "tasks/claim")

    assert [socket.drain_event_names() for socket in sockets] == [["room:updated"]] * 2
    assert sockets[0].subscribe({"roomId": hatim["id"]})["error"]["code"] == "member_removed"


def test_leaving_one_room_keeps_other_subscriptions(hatim, zikir, creator, member, open_socket):
    socket = open_socket(member, hatim)
    socket.subscribe({"roomId": zikir["id"]})

    member.write(zikir, "leave")
    creator.write(zikir, "close")
    creator.write(hatim, "tasks/claim")

    assert socket.drain_event_names() == ["room:updated", "task:changed"]


def test_outsider_cannot_subscribe(hatim, creator, outsider, open_socket):
    socket = open_socket(outsider)

    assert socket.subscribe({"roomId": hatim["id"]})["error"]["code"] == "not_member"
    creator.write(hatim, "tasks/claim")
    assert socket.drain_event_names() == []


def test_subscription_to_an_unknown_room_is_not_found(member, open_socket):
    acknowledgement = open_socket(member).subscribe({"roomId": generate_id()})

    assert acknowledgement["error"]["code"] == "room_not_found"


@pytest.mark.parametrize("arguments", [[], [None], ["x"], [{"roomId": 5}], [[], 1, 2]])
def test_malformed_subscription_is_acknowledged_as_invalid(member, open_socket, arguments):
    assert open_socket(member).subscribe(*arguments)["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("auth", [{}, {"token": 5}, {"token": "nope"}])
def test_connection_without_a_participant_id_is_refused(server, auth):
    with closing(RoomSocket(server.url)) as socket:
        assert socket.authenticate(auth)["data"]["code"] == "unauthorized"


def test_connection_from_a_foreign_origin_is_refused(server):
    with pytest.raises(WebSocketBadStatusException):
        RoomSocket(server.url, origin="https://other.example")


def test_compression_is_not_negotiated(server):
    header = ["Sec-WebSocket-Extensions: permessage-deflate"]

    with closing(RoomSocket(server.url, header=header)) as socket:
        assert "sec-websocket-extensions" not in socket.connection.getheaders()
